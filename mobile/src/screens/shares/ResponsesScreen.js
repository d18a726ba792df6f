import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import MenuSheet from '../../components/MenuSheet';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import { useOpenSheet } from '../../context/SheetContext';
import useToday from '../../hooks/useToday';
import { strings } from '../../i18n';
import { selectDiaryEntries } from '../../store/entries';
import {
  getShareStatus,
  markResponsesRead,
  MAX_RESPONSE_COUNT,
  selectShareResponses,
} from '../../store/shares';
import requireShare from './requireShare';
import ResponseCard from './ResponseCard';
import { describeLifetime } from './shareAppearance';
import ShareSummary from './ShareSummary';
import useShareActions from './useShareActions';

const text = strings.shares.responses;

/** One share. Its actions fill the screen until there are responses, and then move to a menu. */
function ResponsesScreen({ navigation, share }) {
  const { id, type, relationshipId } = share;
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const today = useToday();
  const actions = useShareActions(share);
  const responses = useSelector((state) => selectShareResponses(state, id));
  const hasEntries = useSelector((state) => selectDiaryEntries(state, relationshipId).length > 0);
  const hasResponses = responses.length > 0;

  useFocusEffect(
    useCallback(() => {
      dispatch(markResponsesRead(responses));
    }, [dispatch, responses]),
  );

  const openMenu = async () => {
    const options = actions.map(({ onPress, ...row }, index) => ({ ...row, value: index }));
    const index = await openSheet(MenuSheet, { title: strings.shares.actions.title, options });
    actions[index]?.onPress();
  };

  const subtitleParts = [
    strings.shares.status[getShareStatus(share)],
    describeLifetime(share, today),
    type === 'circle' && text.capacity(responses.length, MAX_RESPONSE_COUNT),
  ];

  return (
    <Screen>
      <ScreenHeader title={text.title[type]} subtitle={subtitleParts.filter(Boolean).join(' · ')}>
        {hasResponses && (
          <IconButton icon="ellipsis-horizontal" label={strings.common.more} onPress={openMenu} />
        )}
      </ScreenHeader>
      <ScreenBody>
        <ShareSummary share={share} responses={responses} />
        {responses.map((response) => (
          <ResponseCard key={response.id} response={response} />
        ))}
        {!hasResponses && (
          <RowGroup>
            {actions.map((action) => (
              <ListRow key={action.title} {...action} />
            ))}
          </RowGroup>
        )}
      </ScreenBody>
      {hasResponses && hasEntries && (
        <ScreenFooter>
          <Button
            icon="sparkles"
            label={text.reflect}
            onPress={() => navigation.navigate('Reflection', { relationshipId, seededShareId: id })}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

export default requireShare(ResponsesScreen);
