@font-face {
  font-family: 'IBMPlexSansArabic-Regular';
  src: url('../../assets/fonts/IBMPlexSansArabic-Regular.ttf');
}
@font-face {
  font-family: 'IBMPlexSansArabic-Medium';
  src: url('../../assets/fonts/IBMPlexSansArabic-Medium.ttf');
}
@font-face {
  font-family: 'IBMPlexSansArabic-SemiBold';
  src: url('../../assets/fonts/IBMPlexSansArabic-SemiBold.ttf');
}
@font-face {
  font-family: 'IBMPlexSansArabic-Bold';
  src: url('../../assets/fonts/IBMPlexSansArabic-Bold.ttf');
}
@font-face {
  font-family: 'BarlowCondensed-SemiBold';
  src: url('../../assets/fonts/BarlowCondensed-SemiBold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  height: 100dvh;
  overflow: hidden;
}

#phone {
  position: relative;
  display: flex;
  height: 100%;
  overflow: hidden;
}

#phone * {
  scrollbar-width: none;
}

/* A phone draws no focus ring. The box around the input shows the focus. */
#phone :is(input, textarea) {
  outline: none;
}

/* In a right-to-left layout, a phone swaps the alignment of text, but not of inputs. */
[dir='rtl'] #phone [style*='text-align: left']:not(input, textarea) {
  text-align: right !important;
}
[dir='rtl'] #phone [style*='text-align: right']:not(input, textarea) {
  text-align: left !important;
}

/* A phone's multiline input grows with its text. */
#phone textarea {
  field-sizing: content;
}

/*
 * On a phone, a covered screen keeps its layout. React Navigation's web view sets `display: none`,
 * under which a list measures every row as zero. An inactive tab must also leave the tab order.
 */
#phone [aria-hidden='true']:is([style*='display: none'], [role='tabpanel']) {
  display: flex !important;
  visibility: hidden;
}

#desk {
  display: none;
}

/* On a wide window, the app is shown at the size of a phone with the desk beside it. */
@media (min-width: 820px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 48px;
    direction: ltr;
    background: #020617;
  }
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 48px);
    border: 8px solid #1e293b;
    border-radius: 36px;
  }
  #desk {
    display: block;
    width: 320px;
    height: min(844px, 100dvh - 48px);
    overflow-y: auto;
    color: #cbd5e1;
    font: 14px/1.5 'IBMPlexSansArabic-Regular';
  }
  #desk h2 {
    color: #f1f5f9;
    font: 18px 'IBMPlexSansArabic-Bold';
  }
  #desk ul {
    padding: 0;
    list-style: none;
  }
  #desk details p {
    white-space: pre-line;
    overflow-wrap: anywhere;
  }
  #desk li {
    margin-bottom: 8px;
    padding: 10px 14px;
    border-radius: 12px;
    background: #1e293b;
  }
  #desk strong {
    display: block;
    color: #a5b4fc;
    font: 15px/1.5 'IBMPlexSansArabic-SemiBold';
  }
  #desk details p {
    white-space: pre-line;
  }
}
