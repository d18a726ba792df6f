import Button from '../../components/Button';
import Chip from '../../components/Chip';
import { AXIS_COLORS } from '../../components/entries/LabelChips';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import MenuSheet from '../../components/MenuSheet';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import Typography from '../../components/Typography';
import { useOpenSheet } from '../../context/SheetContext';
import useIsLargeText from '../../hooks/useIsLargeText';
import useRunAction from '../../hooks/useRunAction';
import { strings } from '../../i18n';
import { correctLabels, retryClassification } from '../../store/entries';
import { AXES, LABELS_BY_AXIS } from '../../utils/labels';

/** The classifier's runner-up comes first, since it is the likeliest correction. */
function listLabelOptions(entry, axis) {
  const runnerUp = entry.runnerUpLabels?.[axis];
  const labels = new Set([...(runnerUp ? [runnerUp] : []), ...LABELS_BY_AXIS[axis]]);
  const options = [...labels].map((label) => ({
    value: label,
    title: strings.labels[axis][label],
    detail: strings.labels.meaning[axis][label],
  }));
  const noKind = {
    value: null,
    title: strings.entries.noKind,
    detail: strings.entries.noKindMeaning,
  };
  return axis === 'kind' ? [...options, noKind] : options;
}

/** An entry's three labels, each correctable with a tap. */
export default function LabelRows({ entry }) {
  const openSheet = useOpenSheet();
  const runAction = useRunAction();
  const isLargeText = useIsLargeText();
  const isClassified = entry.classStatus === 'done' || entry.classStatus === 'userSet';

  const chooseLabel = async (axis) => {
    const label = await openSheet(MenuSheet, {
      title: strings.labels.axis[axis],
      options: listLabelOptions(entry, axis),
      selectedValue: isClassified ? entry[axis] : undefined,
    });
    if (label !== undefined) runAction(correctLabels(entry.id, { [axis]: label }));
  };

  const renderAxis = (axis) => {
    const placeholder =
      isClassified && axis === 'kind' ? strings.entries.noKind : strings.entries.notSet;
    const label = entry[axis] ? strings.labels[axis][entry[axis]] : placeholder;
    return (
      <ListRow
        key={axis}
        title={strings.labels.axis[axis]}
        aria-label={`${strings.labels.axis[axis]}: ${label}`}
        value={isLargeText ? label : undefined}
        onPress={() => chooseLabel(axis)}
        trailing={
          <Row gap="xs">
            {!isLargeText && (
              <Chip label={label} color={entry[axis] ? AXIS_COLORS[axis] : 'caption'} />
            )}
            <Icon name="chevron-down" size={16} color="caption" />
          </Row>
        }
      />
    );
  };

  return (
    <>
      <SectionHeading>{strings.entries.sorting}</SectionHeading>
      <RowGroup>{AXES.map(renderAxis)}</RowGroup>
      <Typography variant="caption" color="caption">
        {strings.entries.sortingHints[entry.classStatus]}
      </Typography>
      {entry.classStatus === 'failed' && (
        <Button
          variant="secondary"
          icon="refresh"
          label={strings.entries.status.failed}
          onPress={() => runAction(retryClassification(entry.id))}
        />
      )}
    </>
  );
}
