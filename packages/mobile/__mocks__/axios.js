// The real axios over an adapter that tests script. Unscripted, the phone is offline.
const axios = jest.requireActual('axios');

const network = jest.fn((config) =>
  Promise.reject(new axios.AxiosError('Network Error', 'ERR_NETWORK', config)),
);

module.exports = {
  __esModule: true,
  network,
  isAxiosError: axios.isAxiosError,
  AxiosError: axios.AxiosError,
  default: { create: (defaults) => axios.create({ ...defaults, adapter: network }) },
};
