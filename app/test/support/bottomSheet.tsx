import { Component } from 'react';

const shipped = jest.requireActual('@gorhom/bottom-sheet/mock');

/** The library's own mock draws no footer, which is where Save is. */
class BottomSheet extends Component {
  forceClose() {}

  render() {
    const { children, footerComponent: Footer } = this.props;
    return (
      <>
        {children}
        <Footer />
      </>
    );
  }
}

module.exports = {
  ...shipped,
  __esModule: true,
  default: BottomSheet,
  BottomSheetFooter: ({ children }) => children,
  useBottomSheetInternal: () => null,
};
