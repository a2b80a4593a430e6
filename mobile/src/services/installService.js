/** Putting the web app on a Home Screen. The phone app is there already. */
const installService = {
  way: () => null,
  onChange: () => () => {},
};

export default installService;
