import PinSetupScreen from '../../screens/lock/PinSetupScreen';

export default { PinSetup: PinSetupScreen };
