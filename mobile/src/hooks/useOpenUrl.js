import { showErrorToast } from '../components/toasts';
import { useServices } from '../context/ServicesContext';

/** Returns `openUrl(url)`, which shows the message of `errorCode` if no app can open `url`. */
export default function useOpenUrl(errorCode = 'link_unavailable') {
  const { openUrl } = useServices();
  return (url) => openUrl(url).catch(() => showErrorToast({ code: errorCode }));
}
