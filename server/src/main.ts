import {loadConfig} from './config.js';
import {createSmtpMailer} from './mailer.js';
import {closeOnSignal, startServer} from './server.js';

const config = loadConfig(process.env);
closeOnSignal(await startServer(config, createSmtpMailer(config)));
