import { registerRootComponent } from 'expo';
import { config } from 'zod';
import { App } from './src/App';

// The web app's content security policy forbids the code that zod would otherwise generate.
config({ jitless: true });

registerRootComponent(App);
