export default function EntrySupportCard() {
  return null;
}
