import { useState } from 'react';
import { View } from 'react-native';

import useRunAction from '../../hooks/useRunAction';
import { strings } from '../../i18n';
import Button from '../Button';

const text = strings.account.code;

/** What to do when a code does not arrive. `createRequest()` returns the thunk that asks for one. */
export default function CodeActions({ createRequest, onChangeAddress }) {
  const runAction = useRunAction();
  const [isSending, setIsSending] = useState(false);

  async function resendCode() {
    setIsSending(true);
    await runAction(createRequest(), text.resentToast);
    setIsSending(false);
  }

  return (
    <View>
      <Button variant="link" label={text.resend} isBusy={isSending} onPress={resendCode} />
      <Button variant="link" label={text.changeAddress} onPress={onChangeAddress} />
    </View>
  );
}
