/** Such as POI007. A code is safe as it is in a URL and in a spreadsheet's cell. */
export const AREA_CODE = /^[A-Z][A-Z\d_-]{0,31}$/;
