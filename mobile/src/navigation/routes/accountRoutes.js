import ChangeEmailScreen from '../../screens/account/ChangeEmailScreen';
import ChangePasswordScreen from '../../screens/account/ChangePasswordScreen';
import DeleteAccountScreen from '../../screens/account/DeleteAccountScreen';
import DevicesScreen from '../../screens/account/DevicesScreen';
import RecoveryScreen from '../../screens/account/RecoveryScreen';
import PinSetupScreen from '../../screens/lock/PinSetupScreen';

export default {
  ChangeEmail: ChangeEmailScreen,
  ChangePassword: ChangePasswordScreen,
  Recovery: RecoveryScreen,
  Devices: DevicesScreen,
  PinSetup: PinSetupScreen,
  DeleteAccount: DeleteAccountScreen,
};
