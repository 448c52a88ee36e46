/** The lines that end the header and begin the footer, on each page of a bulletin or an advisory. */
export const ISSUED = /^Issued\s*(at|on|:|\d)/i;
export const FOOTER = /^Prepared\s*by/i;
