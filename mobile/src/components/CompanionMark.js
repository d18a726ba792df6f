import { sizes } from '../theme';
import Avatar from './Avatar';

export default function CompanionMark({ size = sizes.iconTile }) {
  return <Avatar icon="sparkles" size={size} />;
}
