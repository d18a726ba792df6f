import useActiveRelationships from '../hooks/useActiveRelationships';
import { strings } from '../i18n';
import { sizes } from '../theme';
import Avatar from './Avatar';
import MenuSheet from './MenuSheet';

/** Lists the diaries that are not archived, and closes with the chosen one's id. */
export default function PersonSheet({ title = strings.common.choosePerson, selectedId, onClose }) {
  const { relationships } = useActiveRelationships();
  const options = relationships.map(({ id, name, role }) => ({
    value: id,
    title: name,
    detail: strings.labels.role[role],
    leading: <Avatar name={name} size={sizes.iconTile} />,
  }));
  return <MenuSheet title={title} options={options} selectedValue={selectedId} onClose={onClose} />;
}
