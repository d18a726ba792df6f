import PastReflectionsScreen from '../../screens/reflection/PastReflectionsScreen';
import ReflectionScreen from '../../screens/reflection/ReflectionScreen';
import SupportScreen from '../../screens/support/SupportScreen';

export default {
  Reflection: ReflectionScreen,
  PastReflections: PastReflectionsScreen,
  Support: SupportScreen,
};
