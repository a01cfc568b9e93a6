@font-face {
  font-family: Poppins-Regular;
  src: url('/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins-Medium;
  src: url('/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('/Poppins-SemiBold.ttf');
}
@font-face {
  font-family: Poppins-Bold;
  src: url('/Poppins-Bold.ttf');
}

body {
  margin: 0;
  background: #e6e4f0;
  color: #111827;
  font: 13px/19px Poppins-Regular, sans-serif;
}

#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
}

.phone {
  position: relative;
  display: flex;
  flex: none;
  width: 100%;
  height: 100%;
  overflow: hidden;
  background: #241c74;
}

.phone * {
  scrollbar-width: none;
}

/* Phones draw no ring around the element that has screen reader focus, and grow multiline inputs. */
.phone [tabindex='-1'] {
  outline: none;
}

.phone textarea {
  field-sizing: content;
}

.phone.framed {
  width: 390px;
  height: min(844px, 100dvh - 48px);
  border-radius: 48px;
  box-shadow: 0 0 0 9px #14141f, 0 24px 60px #241c7455;
}

.phone.framed::before,
.phone.framed::after {
  content: '';
  position: absolute;
  z-index: 1;
  left: 50%;
  translate: -50%;
  border-radius: 99px;
  pointer-events: none;
}

.phone.framed::before {
  top: 10px;
  width: 104px;
  height: 28px;
  background: #000;
}

.phone.framed::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #8b91a0;
}

.picker {
  box-sizing: border-box;
  width: 100%;
  padding: 14px 16px;
  border: 0;
  border-radius: 16px;
  font: 15px Poppins-Regular;
}

.panel {
  display: grid;
  gap: 14px;
  box-sizing: border-box;
  width: 320px;
  max-height: calc(100dvh - 48px);
  overflow: auto;
  padding: 24px;
  border-radius: 24px;
  background: #fff;
}

.panel h1 {
  margin: 0;
  font: 18px/26px Poppins-SemiBold;
}

.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0;
  padding: 0;
  border: 0;
}

.panel legend {
  margin-bottom: 6px;
  padding: 0;
  color: #5b6270;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
}

.panel button,
.panel select {
  padding: 6px 12px;
  border: 0;
  border-radius: 10px;
  background: #f0efff;
  color: #4b3de8;
  font: 13px Poppins-Medium;
  cursor: pointer;
}

.panel select {
  width: 140px;
}
