// A page cannot lock the screen's orientation.
export const keepPhoneUpright = () => {};
