// An entry point imports this before any module that imports arktype.
import { configure } from 'arktype/config';

// By default arktype compiles each schema and each of its parts when it is defined, which delays
// every start of the app and every live alert. `getRecordSchema` compiles for bulk work only.
configure({ jitless: true });
