/* An Android phone has Roboto already, and need not download it. */
@font-face {
  font-family: Roboto;
  font-weight: 300;
  font-display: swap;
  src:
    local('Roboto Light'), local('Roboto-Light'),
    url('@fontsource/roboto/files/roboto-latin-300-normal.woff2');
}
@font-face {
  font-family: Roboto;
  font-weight: 400;
  font-display: swap;
  src:
    local('Roboto'), local('Roboto-Regular'),
    url('@fontsource/roboto/files/roboto-latin-400-normal.woff2');
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  font-display: swap;
  src:
    local('Roboto Bold'), local('Roboto-Bold'),
    url('@fontsource/roboto/files/roboto-latin-700-normal.woff2');
}
