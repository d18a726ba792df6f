import { useNavigation } from '@react-navigation/native';

import ConfirmSheet from '../../components/ConfirmSheet';
import { showErrorToast } from '../../components/toasts';
import { useServices } from '../../context/ServicesContext';
import { useOpenSheet } from '../../context/SheetContext';
import useRequireUnlock from '../../hooks/useRequireUnlock';
import useRunAction from '../../hooks/useRunAction';
import { strings } from '../../i18n';
import { deleteShare, getShareStatus, revokeShares } from '../../store/shares';

const text = strings.shares.actions;

/** Returns the ListRow props of each action that applies to `share`. */
export default function useShareActions(share) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const requireUnlock = useRequireUnlock();
  const runAction = useRunAction();
  const { sharing } = useServices();

  const confirmAction = (title, message, confirmLabel) =>
    openSheet(ConfirmSheet, { isDestructive: true, title, message, confirmLabel });

  const sendLink = async () => {
    if (await requireUnlock()) await sharing.shareLink(share.url).catch(showErrorToast);
  };

  const confirmRevocation = async () => {
    if (!(await confirmAction(text.revokeTitle, text.revokeMessage, text.revoke))) return;
    runAction(revokeShares([share.id]), text.revokedToast);
  };

  const confirmDeletion = async () => {
    if (!(await confirmAction(text.deleteTitle, text.deleteMessage, strings.common.delete))) return;
    navigation.goBack();
    runAction(deleteShare(share.id), text.deletedToast);
  };

  return [
    getShareStatus(share) === 'active' && {
      icon: 'paper-plane',
      title: text.send,
      onPress: sendLink,
    },
    {
      icon: 'eye',
      title: text.view,
      onPress: () => navigation.navigate('ShareSnapshot', { shareId: share.id }),
    },
    // By the server's status: a phone clock that runs ahead must not hide this action.
    share.status === 'active' && {
      icon: 'lock-closed',
      title: text.revoke,
      onPress: confirmRevocation,
    },
    { icon: 'trash', title: text.delete, isDestructive: true, onPress: confirmDeletion },
  ].filter(Boolean);
}
