import { useController } from 'react-hook-form';

import { strings } from '../../i18n';
import FormField from '../forms/FormField';
import FeelingPicker from './FeelingPicker';

/** The `text` and `feeling` fields of an entry form. */
export default function EntryFields({ control, inputStyle }) {
  const { field: feeling } = useController({ control, name: 'feeling' });
  return (
    <>
      <FormField
        autoFocus
        multiline
        isLabelHidden
        control={control}
        name="text"
        inputStyle={inputStyle}
        label={strings.entries.prompt}
        placeholder={strings.entries.placeholder}
      />
      <FeelingPicker value={feeling.value} onChange={feeling.onChange} />
    </>
  );
}
