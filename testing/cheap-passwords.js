// At its real cost, hashing would take a tenth of the tests' time. The installed package's test pays it.
import { PASSWORD_COST } from '#server/accounts/secrets.js';

PASSWORD_COST.N = 16;
