/** Few ever need it, so it is not in the first script. The service worker has it offline. */
export const loadZip = () => import('fflate/browser');
