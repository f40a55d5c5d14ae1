- headword: ὑποβρύχιος
  rank: 8165
  partOfSpeech: adjective
  principalParts: ὑποβρύχιον
  senses:
    - submergé, sous l'eau
- headword: ἀναισχυντέω
  rank: 8166
  partOfSpeech: verb
  senses:
    - être effronté
- headword: παρακινδυνεύω
  rank: 8167
  partOfSpeech: verb
  senses:
    - se risquer, oser
- headword: περιδεής
  rank: 8170
  partOfSpeech: adjective
  principalParts: περιδεές
  senses:
    - très craintif, terrifié
- headword: κυνίδιον
  rank: 8171
  partOfSpeech: noun
  gender: neuter
  principalParts: κυνιδίου
  senses:
    - petit chien
- headword: ἀπωτέρω
  rank: 8173
  partOfSpeech: adverb
  senses:
    - plus loin
- headword: θυγάτριον
  rank: 8177
  partOfSpeech: noun
  gender: neuter
  principalParts: θυγατρίου
  senses:
    - fillette, petite fille
- headword: διαμασάομαι
  rank: 8178
  partOfSpeech: verb
  senses:
    - mâcher
- headword: συντονία
  rank: 8181
  partOfSpeech: noun
  gender: feminine
  principalParts: συντονίας
  senses:
    - tension, effort soutenu
  descendants: [syntonie]
- headword: πτύελος
  rank: 8182
  partOfSpeech: noun
  gender: masculine
  principalParts: πτυέλου
  senses:
    - salive, crachat
- headword: εἰκοσταῖος
  rank: 8183
  partOfSpeech: adjective
  principalParts: εἰκοσταία, εἰκοσταῖον
  senses:
    - du vingtième jour
- headword: δευτεραῖος
  rank: 8184
  partOfSpeech: adjective
  principalParts: δευτεραία, δευτεραῖον
  senses:
    - du deuxième jour
- headword: γαργαρεών
  rank: 8185
  partOfSpeech: noun
  gender: masculine
  principalParts: γαργαρεῶνος
  senses:
    - luette
- headword: ἐκπιέζω
  rank: 8186
  partOfSpeech: verb
  senses:
    - presser, faire sortir en pressant
- headword: ἐπανίημι
  rank: 8187
  partOfSpeech: verb
  senses:
    - relâcher
    - lâcher contre
- headword: ῥωγμή
  rank: 8188
  partOfSpeech: noun
  gender: feminine
  principalParts: ῥωγμῆς
  senses:
    - fente, fêlure
- headword: ἐπιτηδειότης
  rank: 8189
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιτηδειότητος
  senses:
    - aptitude, convenance
- headword: ἐπιταράσσω
  rank: 8190
  partOfSpeech: verb
  senses:
    - troubler davantage
- headword: ἐκροή
  rank: 8191
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐκροῆς
  senses:
    - écoulement, issue
- headword: ἕλξις
  rank: 8192
  partOfSpeech: noun
  gender: feminine
  principalParts: ἕλξεως
  senses:
    - traction, attraction
- headword: ἀρρενικός
  rank: 8193
  partOfSpeech: adjective
  principalParts: ἀρρενική, ἀρρενικόν
  senses:
    - mâle, masculin
- headword: ἀποβρέχω
  rank: 8194
  partOfSpeech: verb
  senses:
    - faire tremper
- headword: φθόη
  rank: 8195
  partOfSpeech: noun
  gender: feminine
  principalParts: φθόης
  senses:
    - phtisie, dépérissement
- headword: προσδιαλέγομαι
  rank: 8196
  partOfSpeech: verb
  senses:
    - s'entretenir avec
- headword: στρουθίον
  rank: 8197
  partOfSpeech: noun
  gender: neuter
  principalParts: στρουθίου
  senses:
    - petit moineau
- headword: πενταπλάσιος
  rank: 8198
  partOfSpeech: adjective
  principalParts: πενταπλασία, πενταπλάσιον
  senses:
    - quintuple
- headword: ἐπίπληξις
  rank: 8199
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιπλήξεως
  senses:
    - réprimande
- headword: διαμαρτυρία
  rank: 8201
  partOfSpeech: noun
  gender: feminine
  principalParts: διαμαρτυρίας
  senses:
    - opposition appuyée sur un témoignage
- headword: διαβιόω
  rank: 8202
  partOfSpeech: verb
  senses:
    - passer sa vie
- headword: διάζευξις
  rank: 8203
  partOfSpeech: noun
  gender: feminine
  principalParts: διαζεύξεως
  senses:
    - séparation, disjonction
- headword: ἀνεπίληπτος
  rank: 8206
  partOfSpeech: adjective
  principalParts: ἀνεπίληπτον
  senses:
    - irréprochable, inattaquable
- headword: προσπαίζω
  rank: 8207
  partOfSpeech: verb
  senses:
    - jouer avec, plaisanter
- headword: εὐθυωρία
  rank: 8209
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐθυωρίας
  senses:
    - ligne droite
- headword: ἀσύνδετος
  rank: 8212
  partOfSpeech: adjective
  principalParts: ἀσύνδετον
  senses:
    - sans lien, sans conjonction
  descendants: [asyndète]
- headword: γειτνίασις
  rank: 8213
  partOfSpeech: noun
  gender: feminine
  principalParts: γειτνιάσεως
  senses:
    - voisinage
- headword: εὐφυΐα
  rank: 8214
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐφυΐας
  senses:
    - don naturel, talent
- headword: βωμολοχία
  rank: 8215
  partOfSpeech: noun
  gender: feminine
  principalParts: βωμολοχίας
  senses:
    - bouffonnerie
- headword: φωλέω
  rank: 8216
  partOfSpeech: verb
  senses:
    - se terrer, hiberner
- headword: μύουρος
  rank: 8217
  partOfSpeech: adjective
  principalParts: μύουρον
  senses:
    - effilé, en queue de souris
- headword: ἀδιάλειπτος
  rank: 8218
  partOfSpeech: adjective
  principalParts: ἀδιάλειπτον
  senses:
    - ininterrompu
- headword: ἱερουργέω
  rank: 8219
  partOfSpeech: verb
  senses:
    - accomplir les rites, sacrifier
- headword: ἐκβοάω
  rank: 8222
  partOfSpeech: verb
  senses:
    - crier fort
- headword: ἀποκυέω
  rank: 8223
  partOfSpeech: verb
  senses:
    - enfanter
- headword: αὐτεξούσιος
  rank: 8224
  partOfSpeech: adjective
  principalParts: αὐτεξούσιον
  senses:
    - maître de soi, libre
- headword: ἀλλαχόθι
  rank: 8225
  partOfSpeech: adverb
  senses:
    - ailleurs
- headword: πορθμεῖον
  rank: 8229
  partOfSpeech: noun
  gender: neuter
  principalParts: πορθμείου
  senses:
    - bac, barque de passeur
    - prix de la traversée
- headword: μέσφι
  rank: 8230
  partOfSpeech: preposition
  senses:
    - jusqu'à
- headword: πιφαύσκω
  rank: 8231
  partOfSpeech: verb
  senses:
    - révéler, déclarer
- headword: τέκμαρ
  rank: 8232
  partOfSpeech: noun
  gender: neuter
  senses:
    - terme, but
    - signe certain
- headword: ἄλλυδις
  rank: 8233
  partOfSpeech: adverb
  senses:
    - ailleurs, d'un autre côté
- headword: ἔκβασις
  rank: 8235
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐκβάσεως
  senses:
    - sortie, issue
    - débarquement
- headword: στρωφάω
  rank: 8236
  partOfSpeech: verb
  senses:
    - faire tourner sans cesse
    - aller et venir (au moyen)
- headword: δηριάομαι
  rank: 8237
  partOfSpeech: verb
  senses:
    - se quereller, lutter
- headword: ἀπείριτος
  rank: 8239
  partOfSpeech: adjective
  principalParts: ἀπείριτον
  senses:
    - immense, sans bornes
- headword: θαλία
  rank: 8240
  partOfSpeech: noun
  gender: feminine
  principalParts: θαλίας
  senses:
    - fête, festin
    - abondance
- headword: ἀναιμωτί
  rank: 8242
  partOfSpeech: adverb
  senses:
    - sans verser de sang
- headword: καθιδρύω
  rank: 8243
  partOfSpeech: verb
  senses:
    - faire asseoir, établir
    - consacrer
- headword: λύθρον
  rank: 8245
  partOfSpeech: noun
  gender: neuter
  principalParts: λύθρου
  senses:
    - sang mêlé de poussière
- headword: ἑκηβόλος
  rank: 8247
  partOfSpeech: adjective
  principalParts: ἑκηβόλον
  senses:
    - qui frappe de loin (épithète d'Apollon)
- headword: ἔθειρα
  rank: 8248
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐθείρας
  senses:
    - chevelure, crinière
- headword: ταύρειος
  rank: 8249
  partOfSpeech: adjective
  principalParts: ταυρεία, ταύρειον
  senses:
    - de taureau
- headword: ἀμείλικτος
  rank: 8250
  partOfSpeech: adjective
  principalParts: ἀμείλικτον
  senses:
    - implacable
- headword: ὑπώρεια
  rank: 8252
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑπωρείας
  senses:
    - pied d'une montagne
- headword: ἁγνεύω
  rank: 8254
  partOfSpeech: verb
  senses:
    - être pur, se garder pur
- headword: αὐλίσκος
  rank: 8255
  partOfSpeech: noun
  gender: masculine
  principalParts: αὐλίσκου
  senses:
    - petit tuyau
    - petite flûte
- headword: κολαστής
  rank: 8256
  partOfSpeech: noun
  gender: masculine
  principalParts: κολαστοῦ
  senses:
    - celui qui châtie
- headword: συμπονέω
  rank: 8257
  partOfSpeech: verb
  senses:
    - partager la peine de, aider
- headword: δύσκριτος
  rank: 8258
  partOfSpeech: adjective
  principalParts: δύσκριτον
  senses:
    - difficile à discerner, difficile à juger
- headword: ἀνήμερος
  rank: 8259
  partOfSpeech: adjective
  principalParts: ἀνήμερον
  senses:
    - sauvage
- headword: σκῆψις
  rank: 8262
  partOfSpeech: noun
  gender: feminine
  principalParts: σκήψεως
  senses:
    - prétexte, excuse
- headword: ὑγιηρός
  rank: 8263
  partOfSpeech: adjective
  principalParts: ὑγιηρά, ὑγιηρόν
  senses:
    - sain, bien portant
- headword: ὁτιή
  rank: 8264
  partOfSpeech: conjunction
  senses:
    - parce que
- headword: ἐξορίζω
  rank: 8265
  partOfSpeech: verb
  senses:
    - bannir
- headword: ἔκλυτος
  rank: 8266
  partOfSpeech: adjective
  principalParts: ἔκλυτον
  senses:
    - relâché, affaibli
- headword: ἐκμάσσω
  rank: 8268
  partOfSpeech: verb
  senses:
    - essuyer
    - modeler, prendre l'empreinte de
- headword: αὐτόφωρος
  rank: 8269
  partOfSpeech: adjective
  principalParts: αὐτόφωρον
  senses:
    - pris sur le fait
- headword: περιπλοκή
  rank: 8270
  partOfSpeech: noun
  gender: feminine
  principalParts: περιπλοκῆς
  senses:
    - enlacement
    - complication
- headword: κατάφρακτος
  rank: 8271
  partOfSpeech: adjective
  principalParts: κατάφρακτον
  senses:
    - cuirassé
    - ponté (navire)
  descendants: [cataphractaire]
- headword: ἀμύητος
  rank: 8272
  partOfSpeech: adjective
  principalParts: ἀμύητον
  senses:
    - non initié
- headword: ἐπαναφέρω
  rank: 8273
  partOfSpeech: verb
  senses:
    - rapporter à, attribuer
  descendants: [épanaphore]
- headword: παρακύπτω
  rank: 8274
  partOfSpeech: verb
  senses:
    - se pencher pour regarder
- headword: πολυτίμητος
  rank: 8275
  partOfSpeech: adjective
  principalParts: πολυτίμητον
  senses:
    - très honoré
    - très précieux
- headword: τροχίλος
  rank: 8276
  partOfSpeech: noun
  gender: masculine
  principalParts: τροχίλου
  senses:
    - roitelet, pluvier (oiseaux)
    - poulie
- headword: ἀναθαρσέω
  rank: 8277
  partOfSpeech: verb
  senses:
    - reprendre courage
- headword: περιελαύνω
  rank: 8278
  partOfSpeech: verb
  senses:
    - faire le tour à cheval
    - harceler
- headword: ἐπιδακρύω
  rank: 8280
  partOfSpeech: verb
  senses:
    - pleurer sur
- headword: ἐπιγελάω
  rank: 8282
  partOfSpeech: verb
  senses:
    - rire de, sourire à
- headword: ἀλεαίνω
  rank: 8283
  partOfSpeech: verb
  senses:
    - réchauffer
- headword: κιβώτιον
  rank: 8285
  partOfSpeech: noun
  gender: neuter
  principalParts: κιβωτίου
  senses:
    - coffret
- headword: βρόγχος
  rank: 8286
  partOfSpeech: noun
  gender: masculine
  principalParts: βρόγχου
  senses:
    - trachée, gorge
  descendants: [bronche, bronchite]
- headword: αὐξητικός
  rank: 8287
  partOfSpeech: adjective
  principalParts: αὐξητική, αὐξητικόν
  senses:
    - qui fait croître
- headword: συστροφή
  rank: 8288
  partOfSpeech: noun
  gender: feminine
  principalParts: συστροφῆς
  senses:
    - rassemblement, masse
    - tourbillon
- headword: ῥάμμα
  rank: 8289
  partOfSpeech: noun
  gender: neuter
  principalParts: ῥάμματος
  senses:
    - fil, couture
- headword: κανθός
  rank: 8290
  partOfSpeech: noun
  gender: masculine
  principalParts: κανθοῦ
  senses:
    - coin de l'œil
  descendants: [canthus]
- headword: προστέλλω
  rank: 8291
  partOfSpeech: verb
  senses:
    - placer devant pour protéger
- headword: μετακομίζω
  rank: 8292
  partOfSpeech: verb
  senses:
    - transporter ailleurs
- headword: ἐξέρυθρος
  rank: 8293
  partOfSpeech: adjective
  principalParts: ἐξέρυθρον
  senses:
    - très rouge
- headword: εἰκοσαετής
  rank: 8294
  partOfSpeech: adjective
  principalParts: εἰκοσαετές
  senses:
    - de vingt ans
- headword: διαναπαύω
  rank: 8295
  partOfSpeech: verb
  senses:
    - laisser se reposer
- headword: ἐπιλημπτικός
  rank: 8296
  partOfSpeech: adjective
  principalParts: ἐπιλημπτική, ἐπιλημπτικόν
  senses:
    - épileptique (variante de ἐπιληπτικός)
