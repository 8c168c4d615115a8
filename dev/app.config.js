// Plugins only shape native builds, and those are made from the root.
module.exports = { ...require('../app.config'), icon: '../assets/icon.png', android: {}, plugins: [] };
