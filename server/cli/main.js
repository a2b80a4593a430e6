#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { program } from 'commander';
import { describeFailure } from './describeFailure.js';
import { addVerifyCommand } from './verify.js';

const { version, description } = JSON.parse(
  readFileSync(new URL('../../package.json', import.meta.url)),
);

const SETTINGS_HELP = `
Settings, from the environment:
  PORT          port to listen on (default 3000)
  HOST          address to listen on (default 127.0.0.1)
  DATA_DIR      folder for photos, the signing key and the SQLite database
                (default ~/.local/share/rental-checklist)
  DATABASE_URL  a postgres:// address, to use PostgreSQL in place of SQLite
  PUBLIC_URL    the address at which people reach this server
  TRUST_PROXY   addresses of the proxies in front of this server
  SIGN_UP       open (default), or invited: only the first account and invited addresses
  SENTRY_DSN    where the web app reports errors (default: nowhere)
  LOG_LEVEL     silent, error, warn (default) or info, which logs every request`;

// A command's code loads when it runs, so --help and verify need no database.
const withSettings =
  (file) =>
  async (...args) => {
    let settings;
    try {
      const { readSettings } = await import('../settings.js');
      settings = readSettings(process.env);
      const { default: command } = await import(file);
      await command(settings, ...args);
    } catch (error) {
      program.error(describeFailure(error, settings));
    }
  };

// Whatever a command writes holds photos, password hashes or the signing key.
process.umask(0o077);

program
  .name('rental-checklist')
  .description(description)
  .version(version)
  .addHelpText('after', SETTINGS_HELP);

program
  .command('serve')
  .description('serve the app and its API')
  .addHelpText('after', SETTINGS_HELP)
  .action(withSettings('./serve.js'));

program
  .command('backup')
  .description('copy the database, photos and signing key; the server may keep running')
  .argument('<folder>', 'a new or empty folder')
  .option('--previous <folder>', 'the backup to share photos with (default: the newest beside it)')
  .action(withSettings('./backup.js'));

program
  .command('restore')
  .description('check a backup and load it; stop the server first')
  .argument('<folder>', 'a folder made by backup')
  .option('--replace', 'move the data that DATA_DIR holds into a subfolder, and take its place')
  .action(withSettings('./restore.js'));

addVerifyCommand(program);

program
  .command('new-key')
  .description('start another signing key if the old one is gone for good; stop the server first')
  .option('--earlier <file>', 'the public half of a lost key that the server has no record of')
  .action(withSettings('./newKey.js'));

program
  .command('reset-password')
  .description('print a one-time code with which a user sets a new password')
  .argument('<email>', "the account's e-mail address")
  .action(withSettings('./resetPassword.js'));

await program.parseAsync();
