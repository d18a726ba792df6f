import Sheet from '../../components/Sheet';

export default function PaywallSheet({ onClose }) {
  return <Sheet title="Keep reflecting with Wren" onClose={onClose} />;
}
