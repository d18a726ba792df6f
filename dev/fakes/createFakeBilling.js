export default function createFakeBilling() {
  return {};
}
