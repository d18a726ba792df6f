import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import requireDiary from '../../components/requireDiary';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenHeader from '../../components/ScreenHeader';
import useBottomClearance from '../../hooks/useBottomClearance';
import { strings } from '../../i18n';
import { selectDiaryReflections } from '../../store/reflections';
import { spacing } from '../../theme';
import ReflectionRow from './ReflectionRow';

const getReflectionId = (reflection) => reflection.id;

const renderReflection = ({ item }) => (
  <View style={styles.item}>
    <RowGroup>
      <ReflectionRow reflection={item} />
    </RowGroup>
  </View>
);

function PastReflectionsScreen({ navigation, relationship }) {
  const text = strings.reflection;
  const paddingBottom = useBottomClearance();
  const reflections = useSelector((state) => selectDiaryReflections(state, relationship.id));

  return (
    <Screen>
      <ScreenHeader title={text.pastTitle} subtitle={text.about(relationship.name)} />
      {reflections.length === 0 ? (
        <ScreenBody>
          <EmptyState
            icon="chatbubbles"
            title={text.pastEmptyTitle}
            message={text.pastEmptyMessage}
            actionLabel={strings.common.goBack}
            onAction={navigation.goBack}
          />
        </ScreenBody>
      ) : (
        <FlashList
          data={reflections}
          renderItem={renderReflection}
          keyExtractor={getReflectionId}
          contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
        />
      )}
    </Screen>
  );
}

export default requireDiary(PastReflectionsScreen);

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
});
