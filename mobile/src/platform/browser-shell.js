// An installed app has no second tab, carries its own code, and keeps its storage.
export const onOtherTabWrite = () => () => {};
export const onNewRelease = () => () => {};
export const keepAppOffline = async () => {};
export const restartApp = () => {};
export const describeStorage = async () => ({ secure: true, appStored: true, persistent: true });
export const homeScreenSteps = () => null;
