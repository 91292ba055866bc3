// Runs before each test file.
import { resetNativeModules } from './native-modules';

beforeEach(resetNativeModules);
