import type { Dependencies } from '../dependencies';
import type { App } from '../http/App';

export function registerTenantChannelRoutes(_app: App, _dependencies: Dependencies): void {}
