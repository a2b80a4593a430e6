import * as fflate from 'fflate/browser';

export const loadZip = async () => fflate;
