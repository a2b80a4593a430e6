// Runs under gjs, started by WebKitWebDriver: `gjs -m webkitLauncher.js <profile folder>`.
// WebKit's own MiniBrowser is always private when automated, so it would store nothing.
import Gtk from 'gi://Gtk?version=3.0';
import WebKit from 'gi://WebKit2?version=4.1';
import { programArgs } from 'system';

// Safari has these on.
const FEATURES = ['StorageAPI', 'StorageAPIEstimate', 'FileSystem', 'AccessHandle'];

Gtk.init(null);
const [profile] = programArgs;

const settings = new WebKit.Settings({
  enableMediaStream: true,
  enableMockCaptureDevices: true,
  enablePageCache: true,
});
const known = WebKit.Settings.get_all_features();
Array.from({ length: known.get_length() }, (_, index) => known.get(index))
  .filter((feature) => FEATURES.includes(feature.get_identifier()))
  .forEach((feature) => settings.set_feature_enabled(feature, true));

const webContext = WebKit.WebContext.new_with_website_data_manager(
  new WebKit.WebsiteDataManager({
    baseDataDirectory: `${profile}/data`,
    baseCacheDirectory: `${profile}/cache`,
  }),
);

const view = new WebKit.WebView({ webContext, settings, isControlledByAutomation: true });
// Each grant is for one time: the permission query goes on answering `prompt`.
view.connect('permission-request', (_, request) => {
  request.allow();
  return true;
});
view.connect('close', Gtk.main_quit);

// Tests hide and show the page with `webkit.messageHandlers.visible.postMessage(boolean)`.
const messages = view.get_user_content_manager();
messages.register_script_message_handler('visible');
messages.connect('script-message-received::visible', (_, message) =>
  view.set_visible(message.get_js_value().to_boolean()),
);

const frame = new Gtk.Window({ defaultWidth: 390, defaultHeight: 844 });
frame.add(view);
frame.show_all();

webContext.connect('automation-started', (_, session) => {
  const application = new WebKit.ApplicationInfo();
  application.set_name('webkit');
  session.set_application_info(application);
  session.connect('create-web-view', () => view);
});
webContext.set_automation_allowed(true);

Gtk.main();
