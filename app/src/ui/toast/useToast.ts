import { useRequiredContext } from '#ports/useRequiredContext.ts';

import { ToastControlsContext, type ToastControls } from './toastContexts.ts';

export function useToast(): ToastControls {
  return useRequiredContext(ToastControlsContext);
}
