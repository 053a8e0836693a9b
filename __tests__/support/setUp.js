const fc = require('fast-check');
const {cleanUp} = require('./cleanUp');

fc.configureGlobal({seed: Number(process.env.SEED ?? 20270106)});

afterEach(cleanUp);
