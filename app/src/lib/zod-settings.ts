import { Platform } from 'react-native';
import { z } from 'zod';

// zod tries `eval` as it builds its first schema, which the web app's content security policy forbids and reports.
z.config({ jitless: Platform.OS === 'web' });
