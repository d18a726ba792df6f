export default function useReflectionAllowanceText() {
  return '5 of 5 free reflections left';
}
