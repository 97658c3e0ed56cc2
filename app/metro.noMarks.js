// Stands in for fontkit's table of Unicode, which is slow to unpack and serves only the shaping that is left out.
exports.isMark = () => false;
