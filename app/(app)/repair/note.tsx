export { RepairNoteScreen as default } from '@/features/repairs/forms/RepairNoteScreen';
