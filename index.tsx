import '@/services/installCrypto';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { readConfig } from '@/services/config';
import { createProductionServices } from '@/services/createProductionServices';

const services = createProductionServices(readConfig());

registerRootComponent(() => <AppRoot services={services} />);
