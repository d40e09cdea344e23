require('fast-check').configureGlobal({ seed: 25544 });
