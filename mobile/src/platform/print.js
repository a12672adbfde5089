import { printAsync } from 'expo-print';

// In points. iOS takes its margins from here, and Android from the page's own style.
export const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export async function printHtml(html) {
  try {
    await printAsync({ html, margins: PAGE_MARGINS });
  } catch (error) {
    // That is how iOS says that the person closed the dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
