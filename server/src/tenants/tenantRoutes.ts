import type { Dependencies } from '../dependencies';
import type { App } from '../http/App';

export function registerTenantRoutes(_app: App, _dependencies: Dependencies): void {}
