package app.runninglifting.system

import android.app.Activity
import android.os.Bundle
import android.text.Html
import android.widget.ScrollView
import android.widget.TextView

/**
 * Opened by the privacy link in Health Connect's dialog. The main activity would close that dialog
 * on coming to the front, which counts as a refusal.
 */
class PrivacyActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val html = assets.open("privacy.html").bufferedReader().use { it.readText() }
    val margin = (20 * resources.displayMetrics.density).toInt()

    val words = TextView(this)
    words.text = Html.fromHtml(html, Html.FROM_HTML_MODE_LEGACY)
    words.textSize = 16f
    words.setPadding(margin, margin, margin, margin)

    val page = ScrollView(this)
    page.fitsSystemWindows = true
    page.addView(words)
    setContentView(page)
  }
}
