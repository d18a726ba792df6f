export default function SharesScreen() {
  return null;
}
