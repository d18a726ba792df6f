import Button from '../../components/Button';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeading from '../../components/SectionHeading';
import TextField from '../../components/TextField';
import ToggleRow from '../../components/ToggleRow';
import { strings } from '../../i18n';
import { MAX_QUESTION_LENGTH } from '../../store/shares';
import { createTextSchema } from '../../utils/validation';
import ExpiryPicker from './ExpiryPicker';
import requireDraftDiary from './requireDraftDiary';
import useShareDraft from './useShareDraft';

const text = strings.shares.builder;
const questionSchema = createTextSchema(MAX_QUESTION_LENGTH);

function ShareDetailsScreen({ navigation }) {
  const { draft, relationship, updateDraft } = useShareDraft();
  const questionError = questionSchema.safeParse(draft.question).error?.issues[0].message;

  return (
    <Screen>
      <ScreenHeader
        title={text.detailsTitle}
        subtitle={text.step(3, strings.shares.type[draft.type])}
      />
      <ScreenBody>
        <TextField
          multiline
          label={text.question[draft.type]}
          placeholder={text.questionPlaceholder[draft.type]}
          value={draft.question}
          error={questionError}
          onChangeText={(question) => updateDraft({ question })}
        />
        <SectionHeading>{text.visibilityHeading}</SectionHeading>
        <RowGroup>
          <ToggleRow
            icon="person"
            title={text.includeName}
            detail={text.includeNameDetail(
              relationship.name,
              strings.labels.role[relationship.role],
            )}
            isOn={draft.includeName}
            onChange={(includeName) => updateDraft({ includeName })}
          />
          <ToggleRow
            icon="calendar"
            title={text.includeDates}
            detail={text.includeDatesDetail}
            isOn={draft.includeDates}
            onChange={(includeDates) => updateDraft({ includeDates })}
          />
        </RowGroup>
        <SectionHeading>{text.expiryHeading}</SectionHeading>
        <ExpiryPicker
          days={draft.expiresInDays}
          onChange={(expiresInDays) => updateDraft({ expiresInDays })}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button
          icon="eye"
          label={text.preview}
          disabled={Boolean(questionError)}
          onPress={() => navigation.navigate('SharePreview')}
        />
      </ScreenFooter>
    </Screen>
  );
}

export default requireDraftDiary(ShareDetailsScreen);
