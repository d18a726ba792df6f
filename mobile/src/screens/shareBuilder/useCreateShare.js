import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { showErrorToast } from '../../components/toasts';
import { useServices } from '../../context/ServicesContext';
import useRequireUnlock from '../../hooks/useRequireUnlock';
import { selectChallenge } from '../../store/lock';
import { clearShareDraft, createShare } from '../../store/shares';

/** Creates the link, replaces the builder's screens with the share's, and opens the share sheet. */
export default function useCreateShare({ onPreviewChanged }) {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const requireUnlock = useRequireUnlock();
  const { sharing } = useServices();
  const [isCreating, setIsCreating] = useState(false);
  const [createError, setCreateError] = useState(null);

  const showCreatedShare = (share) => {
    const { routes } = navigation.getState();
    const builderIndex = routes.map(({ name }) => name).lastIndexOf('ShareBuilder');
    const shareRoute = { name: 'Responses', params: { shareId: share.id } };
    navigation.reset({
      index: builderIndex,
      routes: [...routes.slice(0, builderIndex), shareRoute],
    });
    dispatch(clearShareDraft());
    // The system sheet would open above the lock screen, with the link in it.
    if (!selectChallenge(store.getState())) sharing.shareLink(share.url).catch(showErrorToast);
  };

  const createLink = async (request) => {
    setIsCreating(true);
    setCreateError(null);
    try {
      if (!(await requireUnlock())) return;
      const share = await dispatch(createShare(request));
      // If the screen has lost focus, the share is only listed, and no share sheet opens.
      if (navigation.isFocused()) showCreatedShare(share);
    } catch (error) {
      setCreateError(error);
      if (error.code === 'preview_changed') onPreviewChanged();
    } finally {
      setIsCreating(false);
    }
  };

  return { createLink, isCreating, createError };
}
