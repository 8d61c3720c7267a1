import { createContext } from 'react';

/**
 * Stores the surrounding form's input. It runs before Settings opens, because iOS terminates the app
 * when the camera permission changes. The value is null in a form that keeps no draft.
 */
export const SaveDraftContext = createContext<(() => Promise<void>) | null>(null);
