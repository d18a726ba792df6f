export default function useRequireUnlock() {
  return async () => true;
}
