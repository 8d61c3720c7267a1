import type { Dependencies } from '../dependencies';
import type { App } from '../http/App';

export function registerStaffRoutes(_app: App, _dependencies: Dependencies): void {}
