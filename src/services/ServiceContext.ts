import type { Database } from '@/database/createDatabase';
import type { Adapters } from '@/ports/Adapters';

import type { ChangeNotifier } from './ChangeNotifier';

/** The dependencies that every service receives. */
export interface ServiceContext extends Adapters {
  database: Database;
  changeNotifier: ChangeNotifier;
}
