const { IOSConfig } = require('expo/config-plugins');

// `shouldBeRecycled` is React Native's opt-out for a view class. PdfView is react-native-pdf-light's class.
const CATEGORY_SOURCE = `#import <UIKit/UIKit.h>

@interface PdfView : UIView
@end

@implementation PdfView (Recycling)

+ (BOOL)shouldBeRecycled
{
  return NO;
}

@end
`;

/**
 * Stops iOS from reusing PDF views. A reused view keeps its last bitmap and its unfinished render, so the
 * Courtroom Board would show a page of the exhibit that was open before, even a confidential one.
 */
module.exports = function withoutPdfViewRecycling(config) {
  return IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: 'PdfViewRecycling.m',
    contents: CATEGORY_SOURCE,
    overwrite: true,
  });
};
