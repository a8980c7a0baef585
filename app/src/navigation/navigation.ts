import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParams } from './routes';

/** For code outside a screen, such as a tapped notification. */
export const navigation = createNavigationContainerRef<StackParams>();
