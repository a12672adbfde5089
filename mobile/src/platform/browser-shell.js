// An installed app has no second tab, and carries its own code.
export const onOtherTabWrite = () => () => {};
export const keepAppOffline = () => {};
