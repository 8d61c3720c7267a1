export * from './activity';
export * from './invitations';
export * from './members';
