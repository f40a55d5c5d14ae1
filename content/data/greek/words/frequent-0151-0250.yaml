- headword: ἐναντίος
  rank: 151
  partOfSpeech: adjective
  morphology: ἐναντίος, ἐναντία, ἐναντίον
  child: Contraire, comme le chaud et le froid.
  senses:
    - text: contraire, opposé
      quotation:
        text: κάκιστον δὲ τὸ ἐναντίον τῷ βελτίστῳ.
        author: Aristote
        passage: Éthique à Nicomaque, 1160b
        translation: Le pire est le contraire du meilleur.
    - situé en face
    - text: les adversaires
      labels: ["οἱ ἐναντίοι"]
  etymology: De ἐν et ἀντίος, « qui fait face », dérivé de ἀντί.
  etymons: [ἐν, ἀντί]
- headword: νόμος
  rank: 152
  partOfSpeech: noun
  gender: masculine
  morphology: νόμος, νόμου
  child: La loi, la règle que tout le monde doit suivre.
  senses:
    - text: loi
      quotation:
        text: τὸ γὰρ κατὰ τοὺς νόμους ἴσον ἑκάστῳ.
        author: Marc Aurèle
        passage: Pensées, 12.36.1
        translation: Car ce qui est conforme aux lois est égal pour chacun.
    - usage, coutume
    - text: air, mélodie
      labels: ["en musique"]
  etymology: "De νέμω, « distribuer » : ce qui est attribué à chacun."
  etymons: [νέμω]
  descendants: [autonome, métronome, astronomie, économie]
  related: [νομίζω, δίκη]
- headword: ἴσος
  rank: 153
  partOfSpeech: adjective
  morphology: ἴσος, ἴση, ἴσον
  child: "Égal : ni plus grand, ni plus petit."
  senses:
    - text: égal
      labels: ["+ datif"]
      quotation:
        text: καὶ μὴν ἴση νῷν ἐστιν ἡ ’ξαμαρτία.
        author: Sophocle
        passage: Antigone, 558
        translation: Et pourtant la faute est égale pour nous deux.
    - équitable, impartial
  etymology: D'un ancien ϝίσϝος, d'origine incertaine.
  descendants: [isocèle, isotherme, isotope]
  related: [ἴσως, ὅμοιος]
- headword: γιγνώσκω
  rank: 154
  partOfSpeech: verb
  morphology: { parts: "γιγνώσκω, γνώσομαι, ἔγνων, ἔγνωκα, ἔγνωσμαι, ἐγνώσθην", variants: [γινώσκω] }
  child: Connaître ou reconnaître quelqu'un ou quelque chose.
  senses:
    - text: connaître, reconnaître, comprendre
      quotation:
        text: ἐγὼ σχεδὸν τὸ πρᾶγμα γιγνώσκειν δοκῶ.
        author: Aristophane
        passage: Ploutos, 860
        translation: Pour moi, je crois à peu près comprendre l'affaire.
    - juger, décider
  etymology: Présent à redoublement de la racine *ǵneh₃-, comme le latin nosco.
  descendants: [diagnostic, pronostic, agnostique]
  related: [γνώμη, οἶδα]
- headword: ἴδιος
  rank: 155
  partOfSpeech: adjective
  morphology: ἴδιος, ἰδία, ἴδιον
  child: Qui est à soi et à personne d'autre.
  senses:
    - text: propre, particulier
      quotation:
        text: ἴδιον ἀνθρώπου φιλεῖν καὶ τοὺς πταίοντας.
        author: Marc Aurèle
        passage: Pensées, 7.22.1
        translation: Le propre de l'homme est d'aimer même ceux qui font un faux pas.
    - privé (par opposition à public)
  etymology: D'un ancien ϝhεδιος, sans doute formé sur le pronom réfléchi.
  descendants: [idiome, idiot, idiosyncrasie]
  related: [κοινός, οἰκεῖος]
- headword: τυγχάνω
  rank: 156
  partOfSpeech: verb
  morphology: τυγχάνω, τεύξομαι, ἔτυχον, τετύχηκα
  child: Obtenir ce que l'on cherchait.
  senses:
    - text: obtenir, atteindre
      labels: ["+ génitif"]
    - text: se trouver par hasard
      labels: ["+ participe"]
      quotation:
        text: τοσοῦτον οἶδα καὶ παρὼν ἐτύγχανον.
        author: Sophocle
        passage: Ajax, 748
        translation: Voilà tout ce que je sais, et je me trouvais là.
  etymology: Apparenté à τεύχω, « fabriquer », avec l'idée d'atteindre le but.
  related: [τύχη, ἐντυγχάνω]
- headword: εἶτα
  rank: 157
  partOfSpeech: adverb
  morphology: { variants: [εἶτ’, εἶθ’] }
  child: Ensuite, après cela.
  senses:
    - ensuite, puis
    - text: et alors ? et après cela ?
      labels: ["dans une question"]
  etymology: Sans doute formé sur εἰ, dans un ancien sens démonstratif.
  related: [ἔπειτα]
- headword: ὅστις
  rank: 158
  partOfSpeech: pronoun
  morphology: ὅστις, ἥτις, ὅ τι
  child: Celui qui, n'importe lequel.
  senses:
    - quiconque, celui qui
    - text: qui, quel
      labels: ["interrogation indirecte"]
  etymology: Soudure du relatif ὅς et de l'indéfini τις, qui se déclinent tous deux.
  etymons: [ὅς, τις]
- headword: σύν
  rank: 159
  partOfSpeech: preposition
  morphology: { variants: [ξύν] }
  child: Avec, ensemble.
  senses:
    - text: avec, en compagnie de
      labels: ["+ datif"]
    - text: avec l'aide de
      labels: ["+ datif"]
  etymology: D'un plus ancien ξύν, d'origine incertaine.
  descendants: [sympathie, synonyme, syllabe, symphonie]
  related: [μετά, ἅμα]
- headword: ἐθέλω
  rank: 160
  partOfSpeech: verb
  morphology: { parts: "ἐθέλω, ἐθελήσω, ἠθέλησα, ἠθέληκα", variants: [θέλω] }
  child: Vouloir bien, être d'accord pour faire quelque chose.
  senses:
    - text: vouloir, consentir à
      labels: ["+ infinitif"]
      quotation:
        text: καλῶς ἔσται γάρ, ἢν θεὸς θέλῃ.
        author: Aristophane
        passage: Ploutos, 1188
        translation: Car tout ira bien, si le dieu le veut.
    - désirer
  etymology: Origine incertaine. La forme courte θέλω l'a emporté en grec tardif.
  related: [βούλομαι]
- headword: πάρειμι
  rank: 161
  partOfSpeech: verb
  morphology: παρα + εἰμί, ἔσομαι
  child: Être là, être présent.
  senses:
    - text: être présent, assister à
      quotation:
        text: ἴσως γὰρ οἱ πολέμιοι αὐτίκα παρέσονται.
        author: Xénophon
        passage: Anabase, 3.2.32
        translation: Car les ennemis seront peut-être là dans un instant.
    - text: il est possible de
      labels: ["πάρεστι + infinitif"]
    - text: la situation présente
      labels: ["τὰ παρόντα"]
  etymology: De παρά, « auprès », et εἰμί, « être ».
  etymons: [παρά, εἰμί]
  descendants: [parousie]
- headword: ἀνάγκη
  rank: 162
  partOfSpeech: noun
  gender: feminine
  morphology: ἀνάγκη, ἀνάγκης
  child: Ce qui nous oblige, sans nous laisser le choix.
  senses:
    - text: nécessité, contrainte
      quotation:
        text: τέχνη δ’ ἀνάγκης ἀσθενεστέρα μακρῷ.
        author: Eschyle
        passage: Prométhée enchaîné, 514
        translation: L'art est de loin plus faible que la nécessité.
    - text: il est nécessaire de
      labels: ["+ infinitif"]
  etymology: Origine inconnue.
  related: [ἀναγκαῖος, ἀναγκάζω]
- headword: ὅτε
  rank: 163
  partOfSpeech: conjunction
  child: Quand, au moment où.
  senses:
    - quand, lorsque
    - text: parfois
      labels: ["ἔστιν ὅτε"]
  etymology: Formé sur le thème du relatif ὅς.
  etymons: [ὅς]
  related: [ὅταν, τότε]
- headword: ὅπως
  rank: 164
  partOfSpeech: conjunction
  child: "Pour que : ce mot annonce le but."
  senses:
    - text: afin que, pour que
      labels: ["+ subjonctif ou optatif"]
    - text: comment, comme
      labels: ["adverbe"]
    - text: de manière que
      labels: ["+ futur", "après un verbe d'effort"]
  etymology: Du thème du relatif et de πῶς, « comment ».
  etymons: [πῶς]
  related: [ἵνα, ὡς]
- headword: εὐθύς
  rank: 165
  partOfSpeech: adverb
  morphology: { variants: [εὐθύ] }
  child: Tout de suite, sans attendre.
  senses:
    - aussitôt, tout de suite
    - text: droit, direct
      labels: ["adjectif : εὐθύς, εὐθεῖα, εὐθύ"]
  etymology: Emploi adverbial de l'adjectif εὐθύς, « droit », d'origine incertaine.
  related: [αὐτίκα, ὀρθός]
- headword: τόπος
  rank: 166
  partOfSpeech: noun
  gender: masculine
  morphology: τόπος, τόπου
  child: Un lieu, un endroit.
  senses:
    - text: lieu, endroit
      quotation:
        text: γενόμενος δὲ ἀὴρ εἰς τὸν ἑαυτοῦ τόπον ἀναθεῖ.
        author: Platon
        passage: Timée, 60b
        translation: Devenu air, il s'élance vers le lieu qui est le sien.
    - région
    - text: lieu commun
      labels: ["en rhétorique"]
  etymology: Origine inconnue.
  descendants: [topographie, utopie, toponyme, biotope]
  related: [χώρα, ἄτοπος]
- headword: ἐλαχύς
  rank: 167
  minLevel: 4
  partOfSpeech: adjective
  morphology: { parts: "ἐλαχύς, ἐλαχεῖα, ἐλαχύ", comparative: ἐλά_σσων/ἐλά_ττων, superlative: ἐλάχιστος }
  child: Petit, qui prend peu de place.
  senses:
    - text: petit, court
      labels: ["poétique", "rare"]
    - text: plus petit, moindre
      labels: ["comparatif ἐλάττων"]
    - text: le plus petit
      labels: ["superlatif ἐλάχιστος"]
      quotation:
        text: μέγιστον γὰρ ἐν ἐλαχίστῳ νοῦς ἀγαθὸς ἐν ἀνθρώπου σώματι.
        author: Isocrate
        passage: À Démonicos, 40
        translation: La plus grande chose dans la plus petite, c'est un bon esprit dans un corps d'homme.
  etymology: Adjectif indo-européen, comme le latin levis, « léger ».
  related: [μικρός, ὀλίγος]
- headword: ἀληθής
  rank: 168
  partOfSpeech: adjective
  morphology: { parts: "ἀληθής, ἀληθές", comparative: ἀληθέστερος, superlative: ἀληθέστατος, variants: [ἀληθῶς] }
  child: Vrai, qui n'est pas un mensonge.
  senses:
    - text: vrai, réel
      quotation:
        text: τοσαῦτ’ ἀκούσας ἴσθι τἀληθῆ κλύων.
        author: Eschyle
        passage: Agamemnon, 680
        translation: Après avoir entendu cela, sache que tu entends la vérité.
    - sincère, véridique
  etymology: "De ἀ- privatif et du radical de λανθάνω : « qui n'est pas caché »."
  etymons: [λανθάνω]
  related: [ἀλήθεια, ψευδής]
- headword: κεφαλή
  rank: 169
  partOfSpeech: noun
  gender: feminine
  morphology: κεφαλή, κεφαλῆς
  child: La tête, tout en haut du corps.
  senses:
    - text: tête
      quotation:
        text: μιᾶς γὰρ κοπτομένης κεφαλῆς δύο ἀνεφύοντο.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 2.5.2
        translation: Car pour une tête coupée, il en repoussait deux.
    - personne, vie
    - sommet, extrémité
  etymology: Mot indo-européen, apparenté à l'allemand Giebel, « pignon ».
  descendants: [céphalopode, encéphale, céphalée]
  related: [ἐγκέφαλος]
- headword: μέλλω
  rank: 170
  partOfSpeech: verb
  morphology: μέλλω, μελλήσω, ἐμέλλησα
  child: Être sur le point de faire quelque chose.
  senses:
    - text: être sur le point de, devoir
      labels: ["+ infinitif"]
    - tarder, hésiter
    - text: l'avenir
      labels: ["τὸ μέλλον"]
      quotation:
        text: κοινὴ γὰρ ἡ τύχη καὶ τὸ μέλλον ἀόρατον.
        author: Isocrate
        passage: À Démonicos, 29
        translation: Car le sort est commun à tous et l'avenir invisible.
  etymology: Origine incertaine.
- headword: καθά
  rank: 171
  minLevel: 4
  partOfSpeech: adverb
  child: Comme, de la même façon que.
  senses:
    - comme, selon que
  etymology: Soudure de καθ' ἅ, « selon les choses que ».
  etymons: [κατά, ὅς]
  related: [ὥσπερ]
- headword: πούς
  rank: 172
  partOfSpeech: noun
  gender: masculine
  morphology: πούς, ποδός
  child: Le pied, au bout de la jambe.
  senses:
    - text: pied, patte
      quotation:
        text: κοιλία καὶ πόδες περὶ δυνάμεως ἤριζον.
        author: Ésope
        passage: Fables, 197
        translation: Le ventre et les pieds se disputaient sur leur force.
    - pied (mesure d'environ 30 cm)
  etymology: Nom indo-européen, comme le latin pes, pedis.
  descendants: [podologue, antipode, podium, polype]
  related: [πεζός, σκέλος]
- headword: θερμός
  rank: 173
  partOfSpeech: adjective
  morphology: { parts: "θερμός, θερμή, θερμόν", comparative: θερμότερος, superlative: θερμότατος }
  child: Chaud, comme l'eau du bain.
  senses:
    - text: chaud
      quotation:
        text: θερμὴν ἐπὶ ψυχροῖσι καρδίαν ἔχεις.
        author: Sophocle
        passage: Antigone, 88
        translation: Tu as le cœur chaud pour des choses qui glacent.
    - ardent, emporté
  etymology: De la racine *gʷʰer-, « chauffer », comme le latin furnus, « four ».
  descendants: [thermomètre, thermes, thermique]
  related: [θέρος, ψυχρός]
- headword: τοίνυν
  rank: 174
  minLevel: 3
  partOfSpeech: particle
  child: Eh bien, alors.
  senses:
    - eh bien, donc
    - en outre, de plus
  etymology: Soudure de τοι et de νυν, forme atone de νῦν.
  etymons: [τοι, νῦν]
- headword: πόλεμος
  rank: 175
  partOfSpeech: noun
  gender: masculine
  morphology: πόλεμος, πολέμου
  child: La guerre, quand des peuples se battent.
  senses:
    - text: guerre
      quotation:
        text: ἀνὴρ δειλὸς ἐπὶ πόλεμον ἐξῄει.
        author: Ésope
        passage: Fables, 379
        translation: Un homme peureux partait pour la guerre.
    - text: combat
      labels: ["chez Homère"]
  etymology: Souvent rapproché de πελεμίζω, « secouer ».
  descendants: [polémique]
  related: [πολέμιος, πολεμέω, εἰρήνη]
- headword: ταχύς
  rank: 176
  partOfSpeech: adjective
  morphology: { parts: "ταχύς, ταχεῖα, ταχύ", comparative: θά_σσων/θά_ττων, superlative: τάχιστος, variants: [ταχέως] }
  child: Rapide, qui va vite.
  senses:
    - rapide, prompt
    - text: vite
      labels: ["ταχύ, adverbe"]
      quotation:
        text: ταχὺ γὰρ πρῶτος, ἂν δέῃ, παρέσομαι.
        author: Xénophon
        passage: Anabase, 7.3.39
        translation: Je serai vite là le premier, s'il le faut.
  etymology: Origine inconnue.
  descendants: [tachycardie, tachymètre]
  related: [τάχος, βραδύς]
- headword: κίνησις
  rank: 177
  partOfSpeech: noun
  gender: feminine
  morphology: κί_νησις, κι_νήσεως
  child: Le mouvement de ce qui bouge.
  senses:
    - text: mouvement
      quotation:
        text: διὸ φυλακτέον ὅπως ἂν ἔχωσιν τὰς κινήσεις πρὸς ἄλληλα συμμέτρους.
        author: Platon
        passage: Timée, 90a
        translation: Il faut donc veiller à ce que leurs mouvements soient proportionnés entre eux.
    - agitation, bouleversement
  etymology: Nom d'action de κινέω, « mouvoir ».
  etymons: [κινέω]
  descendants: [kinésithérapeute, kinesthésie]
- headword: νομίζω
  rank: 178
  partOfSpeech: verb
  morphology: νομίζω, νομιῶ, ἐνόμισα, νενόμικα, νενόμισμαι, ἐνομίσθην
  child: Penser, croire que quelque chose est vrai.
  senses:
    - text: penser, croire
      quotation:
        text: νόμιζε μηδὲν εἶναι τῶν ἀνθρωπίνων βέβαιον
        author: Isocrate
        passage: À Démonicos, 42
        translation: Pense que rien n'est stable dans les choses humaines.
    - avoir pour coutume
    - text: reconnaître les dieux
      labels: ["θεοὺς νομίζω"]
  etymology: "De νόμος : d'abord « admettre comme un usage »."
  etymons: [νόμος]
  descendants: [numismate]
- headword: πῦρ
  rank: 179
  partOfSpeech: noun
  gender: neuter
  morphology: πῦρ, πυρός
  child: Le feu, qui brûle et qui éclaire.
  senses:
    - text: feu
      quotation:
        text: εἴσοδος γὰρ οὐδενὶ πλὴν πυρὶ λέλειπται.
        author: Platon
        passage: Timée, 61a
        translation: Car il ne reste d'entrée pour rien, sauf pour le feu.
    - fièvre
  etymology: Nom indo-européen, comme l'anglais fire et l'allemand Feuer.
  descendants: [pyromane, pyrogravure, pyrotechnie]
  related: [πυρετός, καίω]
- headword: κοινός
  rank: 180
  partOfSpeech: adjective
  morphology: κοινός, κοινή, κοινόν
  child: Qui est à tout le monde, que l'on partage.
  senses:
    - text: commun
      quotation:
        text: κοινὰ γὰρ τὰ τῶν φίλων.
        author: Euripide
        passage: Oreste, 735
        translation: Car entre amis tout est commun.
    - public
    - text: la communauté, l'État
      labels: ["τὸ κοινόν"]
  etymology: Sans doute de *kom, « avec », comme le latin cum.
  descendants: [koinè, cénobite, épicène]
  related: [ἴδιος]
- headword: δείκνυμι
  rank: 181
  partOfSpeech: verb
  morphology: δείκνυ_μι, δείξω, ἔδειξα, δέδειχα, δέδειγμαι, ἐδείχθην
  child: Montrer, faire voir.
  senses:
    - text: montrer, indiquer
      quotation:
        text: οὐ τοίνυν παρῆλθεν οὐδεὶς οὐδ’ ἔδειξεν ἑαυτόν.
        author: Démosthène
        passage: Sur l’ambassade, 117
        translation: Eh bien, personne ne s'avança ni ne se montra.
    - prouver, démontrer
  etymology: De la racine *deiḱ-, « montrer », comme le latin dico.
  descendants: [paradigme, déictique]
  related: [δίκη, ἀποδείκνυμι]
- headword: αἰτία
  rank: 182
  partOfSpeech: noun
  gender: feminine
  morphology: αἰτία, αἰτίας
  child: "La cause : ce qui explique pourquoi une chose arrive."
  senses:
    - text: cause, motif
      quotation:
        text: αἱ μάχαι καὶ ἔριδες αἰτίαι μεγάλης βλάβης ὑπάρχουσιν.
        author: Ésope
        passage: Fables, 159
        translation: Les combats et les querelles sont causes d'un grand dommage.
    - accusation, responsabilité
  etymology: Dérivé de αἴτιος, « responsable ».
  etymons: [αἴτιος]
  descendants: [étiologie]
- headword: πείθω
  rank: 183
  partOfSpeech: verb
  morphology: { parts: "πείθω, πείσω/πείσομαι, ἔπεισα, πέπεικα/πέποιθα, πέπεισμαι, ἐπείσθην" }
  child: Amener quelqu'un à dire oui en lui parlant.
  senses:
    - persuader, convaincre
    - text: obéir, croire
      labels: ["au moyen", "+ datif"]
    - text: avoir confiance
      labels: ["parfait πέποιθα"]
      quotation:
        text: τῇ σῇ πέποιθα χειρὶ δεξιᾷ μόνῃ.
        author: Euripide
        passage: Alceste, 1115
        translation: Je n'ai confiance qu'en ta main droite.
  etymology: De la racine *bʰeidʰ-, comme le latin fido, « se fier ».
  related: [πίστις, πιστεύω]
- headword: πάθος
  rank: 184
  partOfSpeech: noun
  gender: neuter
  morphology: πάθος, πάθους
  child: Ce que l'on ressent très fort, comme la peur ou la colère.
  senses:
    - text: émotion, passion
      quotation:
        text: πάθει γὰρ μᾶλλον ἔοικεν ἢ ἕξει.
        author: Aristote
        passage: Éthique à Nicomaque, 1128b
        translation: Car cela ressemble à une émotion plutôt qu'à une disposition.
    - épreuve, malheur
    - état, maladie
  etymology: Formé sur παθεῖν, infinitif aoriste de πάσχω, « subir ».
  etymons: [πάσχω]
  descendants: [sympathie, pathologie, pathos, apathie]
- headword: ὀρθός
  rank: 185
  partOfSpeech: adjective
  morphology: { parts: "ὀρθός, ὀρθή, ὀρθόν", comparative: ὀρθότερος, superlative: ὀρθότατος, variants: [ὀρθῶς] }
  child: Droit, qui ne penche pas.
  senses:
    - droit, debout
    - text: juste, correct
      quotation:
        text: ἀλλ’ οἶμαι τὸ ὀρθότατόν ἐστιν ἀμφοτέρων μετασχεῖν.
        author: Platon
        passage: Gorgias, 485a
        translation: Mais le plus juste, je crois, est d'avoir part aux deux.
  etymology: Apparenté au sanskrit ūrdhvá-, « dressé ».
  descendants: [orthographe, orthophoniste, orthodoxe]
- headword: ἐμός
  rank: 186
  partOfSpeech: adjective
  morphology: ἐμός, ἐμή, ἐμόν
  child: "Mon, le mien : qui est à moi."
  senses:
    - text: mon, mien
      quotation:
        text: γνώσει, τέχνης σημεῖα τῆς ἐμῆς κλύων.
        author: Sophocle
        passage: Antigone, 998
        translation: Tu le sauras en écoutant les signes de mon art.
    - text: les miens
      labels: ["οἱ ἐμοί"]
  etymology: Formé sur ἐμέ, accusatif de ἐγώ.
  etymons: [ἐγώ]
  related: [σός, ἡμέτερος]
- headword: ἀρετή
  rank: 187
  partOfSpeech: noun
  gender: feminine
  morphology: ἀρετή, ἀρετῆς
  child: La grande qualité de celui qui agit bien.
  senses:
    - vertu, mérite
    - text: excellence, qualité
      quotation:
        text: τῇ γὰρ τοῦ ὀφθαλμοῦ ἀρετῇ εὖ ὁρῶμεν.
        author: Aristote
        passage: Éthique à Nicomaque, 1106a
        translation: Car c'est grâce à l'excellence de l'œil que nous voyons bien.
    - courage, valeur
  etymology: Origine incertaine ; on le rapproche de ἄριστος, « le meilleur ».
  related: [ἀγαθός, κακία]
- headword: ζάω
  rank: 188
  partOfSpeech: verb
  morphology: { parts: "ζάω, ζήσω, ἔζησα", variants: [ζήω, ζώω] }
  child: Vivre, être en vie.
  senses:
    - text: vivre, être en vie
      quotation:
        text: ἕως ζῇς, ἕως ἔξεστιν, ἀγαθὸς γενοῦ.
        author: Marc Aurèle
        passage: Pensées, 4.17.1
        translation: Tant que tu vis, tant que c'est possible, deviens bon.
  etymology: De la racine *gʷieh₃-, « vivre », comme βίος et le latin vivo.
  related: [ζωή, ζῷον, βίος]
- headword: πλῆθος
  rank: 189
  partOfSpeech: noun
  gender: neuter
  morphology: πλῆθος, πλήθους
  child: Une foule, un très grand nombre.
  senses:
    - text: foule, multitude
      quotation:
        text: πολλῶν γὰρ χρημάτων κρείττων ὁ παρὰ τοῦ πλήθους ἔπαινος.
        author: Isocrate
        passage: À Démonicos, 37
        translation: L'éloge de la foule vaut mieux que bien des richesses.
    - quantité, nombre
  etymology: De la racine de πίμπλημι, « remplir », comme le latin plenus.
  related: [πολύς, πλήρης]
- headword: αἷμα
  rank: 190
  partOfSpeech: noun
  gender: neuter
  morphology: αἷμα, αἵματος
  child: Le sang, qui coule dans le corps.
  senses:
    - text: sang
      quotation:
        text: ῥέε δ’ αἵματι γαῖα μέλαινα.
        author: Homère
        passage: Iliade, 15.715
        translation: La terre noire ruisselait de sang.
    - meurtre
    - parenté
  etymology: Origine incertaine.
  descendants: [hématome, hémorragie, anémie]
  related: [φλέψ]
- headword: ἵστημι
  rank: 191
  partOfSpeech: verb
  morphology: { parts: "ἵστημι, στήσω, ἔστησα/ἔστην, ἕστηκα, -, ἐστάθην", hasMiddle: true }
  child: Mettre debout, placer.
  senses:
    - placer debout, dresser
    - arrêter
    - text: se tenir debout, s'arrêter
      labels: ["au moyen", "aoriste ἔστην", "parfait"]
      quotation:
        text: φθόνος γὰρ ἔξω θείου χοροῦ ἵσταται.
        author: Platon
        passage: Phèdre, 247a
        translation: Car l'envie se tient hors du chœur divin.
  etymology: Présent à redoublement de la racine *steh₂-, comme le latin sisto et sto.
  descendants: [statique, système, extase]
  related: [καθίστημι, ἀνίστημι]
- headword: βίος
  rank: 192
  partOfSpeech: noun
  gender: masculine
  morphology: βίος, βίου
  child: La vie, de la naissance à la mort.
  senses:
    - text: vie, existence
      quotation:
        text: τέλος δὲ κάμψαιμ’ ὥσπερ ἠρξάμην βίου.
        author: Euripide
        passage: Hippolyte, 87
        translation: Puissé-je achever ma vie comme je l'ai commencée !
    - moyens de vivre, ressources
  etymology: De la racine *gʷieh₃-, « vivre », comme le latin vivus.
  descendants: [biologie, biographie, microbe, amphibie]
  related: [ζάω, ζωή]
- headword: κελεύω
  rank: 193
  partOfSpeech: verb
  morphology: κελεύω, κελεύσω, ἐκέλευσα, κεκέλευκα, κεκέλευσμαι, ἐκελεύσθην
  child: Donner un ordre à quelqu'un.
  senses:
    - text: ordonner, inviter à
      labels: ["+ accusatif et infinitif"]
      quotation:
        text: ὁ δὲ ἑτοίμως ἐκέλευεν ἥκειν.
        author: Xénophon
        passage: Anabase, 2.5.3
        translation: Et lui, avec empressement, l'invitait à venir.
    - exhorter, encourager
  etymology: Apparenté à κέλομαι, « pousser, exhorter ».
  related: [προστάσσω]
- headword: εἶδος
  rank: 194
  partOfSpeech: noun
  gender: neuter
  morphology: εἶδος, εἴδους
  child: La forme d'une chose, ce qu'on voit d'elle.
  senses:
    - forme, aspect
    - text: espèce, sorte
      quotation:
        text: ὅθεν δοκοῦσι καὶ τῷ εἴδει διαφέρειν.
        author: Aristote
        passage: Éthique à Nicomaque, 1175a
        translation: De là vient qu'ils semblent différer aussi par l'espèce.
    - text: idée, forme intelligible
      labels: ["chez Platon"]
  etymology: De la racine *weid-, « voir », comme le latin video.
  descendants: [kaléidoscope, astéroïde, androïde, idylle]
  related: [ἰδέα, οἶδα]
- headword: ἡγέομαι
  rank: 195
  partOfSpeech: verb
  morphology: ἡγέομαι, ἡγήσομαι, ἡγησάμην (ἡγησ), -, ἥγημαι
  child: Marcher devant pour montrer le chemin.
  senses:
    - text: guider, conduire
      labels: ["+ datif"]
    - text: commander
      labels: ["+ génitif"]
    - text: penser, estimer
      quotation:
        text: βασιλεὺς νικᾶν ἡγεῖται, ἐπεὶ Κῦρον ἀπέκτεινε.
        author: Xénophon
        passage: Anabase, 2.1.11
        translation: Le roi estime être vainqueur, puisqu'il a tué Cyrus.
  etymology: D'une racine signifiant « suivre une piste », comme le latin sagio, « flairer ».
  descendants: [hégémonie, exégèse]
  related: [ἡγεμών]
- headword: τρεῖς
  rank: 196
  partOfSpeech: numeral
  morphology: τρεῖς, τρία
  child: "Trois : deux plus un."
  senses:
    - trois
  etymology: Nombre indo-européen, comme le latin tres et l'anglais three.
  descendants: [triade, trilogie, tricératops]
  related: [τρίτος, τριάκοντα]
- headword: διαφέρω
  rank: 197
  partOfSpeech: verb
  morphology: δια + φέρω, οἴσω, ἤνεγκον (ἐνεγκ)/ἤνεγκα (ἐνεγκ), ἐνήνοχα, ἐνήνεγμαι, ἠνέχθην (ἐνεχθ)
  child: Être différent, ne pas être pareil.
  senses:
    - text: différer de, l'emporter sur
      labels: ["+ génitif"]
      quotation:
        text: οὐδὲν διοίσεις Χαιρεφῶντος τὴν φύσιν.
        author: Aristophane
        passage: Les Nuées, 503
        translation: Tu ne différeras en rien de Chéréphon par ta nature.
    - text: il importe
      labels: ["διαφέρει"]
    - text: être en désaccord
      labels: ["au passif"]
  etymology: "De διά et φέρω : « porter de côtés différents »."
  etymons: [διά, φέρω]
  related: [διαφορά]
- headword: θάλασσα
  rank: 198
  partOfSpeech: noun
  gender: feminine
  morphology: { parts: "θάλασσα, θαλάσσης", variants: [θάλαττα] }
  child: La mer, la grande étendue d'eau salée.
  senses:
    - text: mer
      quotation:
        text: ἐπειδὰν δ’ ἡ θάλαττα ὑπέρσχῃ, μάταιος ἡ σπουδή.
        author: Démosthène
        passage: Troisième Philippique, 69
        translation: Mais quand la mer a pris le dessus, l'effort est vain.
  etymology: Sans doute emprunté à une langue parlée en Grèce avant le grec.
  descendants: [thalassothérapie, thalassocratie]
  related: [ἅλς, ναῦς]
- headword: ναῦς
  rank: 199
  partOfSpeech: noun
  gender: feminine
  morphology: ναῦς, νεώς
  child: Un navire, un grand bateau.
  senses:
    - text: navire, vaisseau
      quotation:
        text: τῷ δ’ ἅμα πεντήκοντα μέλαιναι νῆες ἕποντο.
        author: Homère
        passage: Iliade, 2.556
        translation: Cinquante navires noirs le suivaient.
  etymology: Nom indo-européen, comme le latin navis.
  descendants: [nautique, astronaute, nausée]
  related: [πλέω, θάλασσα]
- headword: μόριον
  rank: 200
  minLevel: 3
  partOfSpeech: noun
  gender: neuter
  morphology: μόριον, μορίου
  child: Un morceau, une petite partie.
  senses:
    - text: partie, portion
      quotation:
        text: μόριον γὰρ ἐδόκει τῆς πολιτικῆς εἶναι.
        author: Aristote
        passage: Éthique à Nicomaque, 1180b
        translation: Car cela semblait être une partie de la politique.
    - partie du corps, organe
  etymology: De la racine de μέρος, « part ».
  related: [μέρος, μοῖρα]
- headword: μέντοι
  rank: 201
  minLevel: 3
  partOfSpeech: particle
  child: Pourtant, malgré cela.
  senses:
    - cependant, pourtant
    - text: assurément
      labels: ["dans une réponse"]
  etymology: Soudure des particules μέν et τοι.
  etymons: [μέν, τοι]
  related: [καίτοι]
- headword: πολλάκις
  rank: 202
  partOfSpeech: adverb
  child: Souvent, beaucoup de fois.
  senses:
    - souvent, bien des fois
    - text: par hasard
      labels: ["après εἰ, ἐάν ou μή"]
  etymology: De πολύς et du suffixe -άκις, « fois ».
  etymons: [πολύς]
- headword: πνεῦμα
  rank: 203
  partOfSpeech: noun
  gender: neuter
  morphology: πνεῦμα, πνεύματος
  child: Le souffle du vent ou de la respiration.
  senses:
    - text: souffle, vent
      quotation:
        text: χαλεποῦ γὰρ ἐκ πνεύματος εἶσι χειμών.
        author: Eschyle
        passage: Les Suppliantes, 166
        translation: Car d'un vent violent viendra la tempête.
    - respiration
    - esprit
  etymology: Dérivé de πνέω, « souffler ».
  etymons: [πνέω]
  descendants: [pneu, pneumatique]
  related: [ἄνεμος]
- headword: ὑγρός
  rank: 204
  partOfSpeech: adjective
  morphology: { parts: "ὑγρός, ὑγρά, ὑγρόν", comparative: ὑγρότερος, superlative: ὑγρότατος }
  child: Humide, mouillé.
  senses:
    - text: humide, liquide
      quotation:
        text: ξηροτέραν καὶ ὑγροτέραν γῆν γιγνώσκεις ὁρῶν;
        author: Xénophon
        passage: Économique, 19.6
        translation: Reconnais-tu, à la voir, une terre plus sèche et une terre plus humide ?
    - souple
  etymology: Origine incertaine.
  descendants: [hygromètre, hygrométrie]
  related: [ξηρός]
- headword: παρέχω
  rank: 205
  partOfSpeech: verb
  morphology: { parts: "παρα + ἔχω, ἕξω/σχήσω, ἔσχον, ἔσχηκα, ἔσχημαι", imperfect: εἶχον, hasMiddle: true, forms: { imperative aorist active second singular: παράσχες } }
  child: Donner à quelqu'un ce dont il a besoin.
  senses:
    - text: fournir, procurer
      quotation:
        text: ἐὰν γὰρ μὴ ὁμολογῇς, μάρτυρας παρέξομαι.
        author: Platon
        passage: Le Banquet, 215b
        translation: Car si tu n'en conviens pas, je fournirai des témoins.
    - causer, susciter
  etymology: "De παρά et ἔχω : « tenir auprès de quelqu'un »."
  etymons: [παρά, ἔχω]
- headword: χώρα
  rank: 206
  partOfSpeech: noun
  gender: feminine
  morphology: χώρα, χώρας
  child: Un pays, une région.
  senses:
    - text: pays, territoire
      quotation:
        text: τελευτήσαντος δὲ Τεύκρου τὴν χώραν ἅπασαν Δαρδανίαν ἐκάλεσε.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 3.12.1
        translation: À la mort de Teucros, il appela tout le pays Dardanie.
    - campagne
    - place, poste
  etymology: Origine incertaine ; de la même famille que χῶρος, « espace ».
  related: [χωρίον, χωρέω]
- headword: κύκλος
  rank: 207
  partOfSpeech: noun
  gender: masculine
  morphology: κύκλος, κύκλου
  child: Un cercle, un rond.
  senses:
    - cercle, rond
    - roue, disque
    - text: tout autour
      labels: ["κύκλῳ, ἐν κύκλῳ"]
      quotation:
        text: κλῄειν κελεύω πάντα πύργον ἐν κύκλῳ.
        author: Euripide
        passage: Les Bacchantes, 653
        translation: J'ordonne de fermer toutes les tours à la ronde.
  etymology: Nom indo-européen de la roue, à redoublement, comme l'anglais wheel.
  descendants: [cycle, bicyclette, cyclone, encyclopédie]
- headword: εὖ
  rank: 208
  partOfSpeech: adverb
  child: Bien, comme il faut.
  senses:
    - bien
    - text: être heureux, réussir
      labels: ["εὖ πράττω"]
    - text: faire du bien
      labels: ["εὖ ποιέω"]
  etymology: Neutre de l'ancien adjectif ἐΰς, « bon ».
  descendants: [euphorie, euphémisme, évangile]
  related: [ἀγαθός]
- headword: πρό
  rank: 209
  partOfSpeech: preposition
  child: Devant ou avant.
  senses:
    - text: devant, avant
      labels: ["+ génitif"]
    - text: pour la défense de, de préférence à
      labels: ["+ génitif"]
  etymology: Mot indo-européen, comme le latin pro.
  descendants: [programme, prologue, problème]
  related: [πρότερος, πρόσθεν]
- headword: ἀμφότερος
  rank: 210
  partOfSpeech: adjective
  morphology: ἀμφότερος, ἀμφοτέρα, ἀμφότερον
  child: Tous les deux, l'un et l'autre.
  senses:
    - text: l'un et l'autre, tous les deux
      labels: ["surtout au pluriel"]
      quotation:
        text: νῦν δ’ ἀμφότεροι θεοί εἰσιν.
        author: Hésiode
        passage: Théogonie, 942
        translation: Et maintenant tous deux sont des dieux.
  etymology: De ἄμφω et du suffixe -τερος, qui oppose deux termes.
  etymons: [ἄμφω]
  descendants: [amphotère]
  related: [ἑκάτερος]
- headword: δεύτερος
  rank: 211
  partOfSpeech: numeral
  morphology: δεύτερος, δευτέρα, δεύτερον
  child: Deuxième, juste après le premier.
  senses:
    - deuxième, second
    - inférieur
  etymology: Souvent rattaché à δεύομαι, « manquer, être en arrière », plutôt qu'à δύο.
  descendants: [deutérium]
  related: [δύο, τρίτος]
- headword: οἶνος
  rank: 212
  partOfSpeech: noun
  gender: masculine
  morphology: οἶνος, οἴνου
  child: Le vin, la boisson que l'on fait avec du raisin.
  senses:
    - text: vin
      quotation:
        text: ἐνταῦθα ἦσαν κῶμαι πολλαὶ μεσταὶ σίτου καὶ οἴνου.
        author: Xénophon
        passage: Anabase, 1.4.19
        translation: Il y avait là de nombreux villages pleins de blé et de vin.
  etymology: D'un ancien ϝοῖνος, apparenté au latin vinum.
  descendants: [œnologie, œnologue]
  related: [πίνω]
- headword: καιρός
  rank: 213
  partOfSpeech: noun
  gender: masculine
  morphology: καιρός, καιροῦ
  child: Le bon moment pour faire quelque chose.
  senses:
    - text: moment favorable, occasion
      quotation:
        text: ἐπειδὴ δὲ καιρὸς ἦν, ἐτάξαντο ὧδε
        author: Lucien
        passage: Histoires vraies, 1.15
        translation: Quand le moment fut venu, ils se rangèrent ainsi.
    - circonstance, époque
    - juste mesure
  etymology: Origine incertaine.
  related: [χρόνος, ὥρα]
- headword: λοιπός
  rank: 214
  partOfSpeech: adjective
  morphology: λοιπός, λοιπή, λοιπόν
  child: Qui reste quand on a enlevé une partie.
  senses:
    - text: restant, qui reste
      quotation:
        text: οἱ δὲ λοιποὶ ἐπὶ τὸ ὄρος ἀνέφυγον.
        author: Xénophon
        passage: Anabase, 6.4.24
        translation: Ceux qui restaient s'enfuirent sur la montagne.
    - text: désormais, à l'avenir
      labels: ["τὸ λοιπόν"]
  etymology: Dérivé de λείπω, « laisser ».
  etymons: [λείπω]
- headword: τρίτος
  rank: 215
  partOfSpeech: adjective
  morphology: τρίτος, τρίτη, τρίτον
  child: Troisième, juste après le deuxième.
  senses:
    - text: troisième
      quotation:
        text: τρίτον δὲ ἡ διάνοια.
        author: Aristote
        passage: Poétique, 6.21
        translation: En troisième lieu vient la pensée.
  etymology: Ordinal de τρεῖς, comme le latin tertius.
  etymons: [τρεῖς]
  descendants: [tritium]
- headword: ἵππος
  rank: 216
  partOfSpeech: noun
  gender: common
  morphology: ἵππος, ἵππου
  child: Le cheval, l'animal qui galope.
  senses:
    - text: cheval, jument
      quotation:
        text: καὶ πάλιν ἠρώτων τίνι οἱ ἵπποι τρέφονται.
        author: Xénophon
        passage: Anabase, 4.5.34
        translation: Ils demandaient encore pour qui l'on élevait les chevaux.
    - text: la cavalerie
      labels: ["ἡ ἵππος"]
  etymology: Nom indo-européen, comme le latin equus.
  descendants: [hippopotame, hippodrome, hippocampe, hippique]
  related: [ἱππεύς]
- headword: δόξα
  rank: 217
  partOfSpeech: noun
  gender: feminine
  morphology: δόξα, δόξης
  child: L'avis que l'on a sur quelque chose.
  senses:
    - opinion, avis
    - text: réputation, gloire
      quotation:
        text: τὰς ἡδονὰς θήρευε τὰς μετὰ δόξης
        author: Isocrate
        passage: À Démonicos, 16
        translation: Recherche les plaisirs qui vont avec une bonne réputation.
  etymology: De la famille de δοκέω, « sembler ».
  etymons: [δοκέω]
  descendants: [paradoxe, orthodoxe]
- headword: δῆλος
  rank: 218
  partOfSpeech: adjective
  morphology: δῆλος, δήλη, δῆλον
  child: Évident, que tout le monde peut voir.
  senses:
    - text: évident, visible
      quotation:
        text: ἔνθα καὶ δήλη μᾶλλον ἐδόκει ἡ ἐπιβουλή.
        author: Xénophon
        passage: Anabase, 7.2.16
        translation: Alors le complot parut encore plus évident.
    - text: évidemment
      labels: ["δῆλον ὅτι"]
  etymology: De la racine indo-européenne signifiant « briller », comme le nom de Zeus.
  descendants: [psychédélique]
  related: [δηλόω, φανερός]
- headword: φεύγω
  rank: 219
  partOfSpeech: verb
  morphology: φεύγω, φεύξομαι, ἔφυγον, πέφευγα
  child: Fuir, se sauver.
  senses:
    - text: fuir, éviter
      quotation:
        text: ὁ σώφρων φεύγει τὰς ἡδονάς.
        author: Aristote
        passage: Éthique à Nicomaque, 1152b
        translation: L'homme tempérant fuit les plaisirs.
    - être exilé
    - text: être accusé
      labels: ["en justice"]
  etymology: De la racine *bʰeug-, comme le latin fugio.
  related: [διώκω]
- headword: ἔνιοι
  rank: 220
  minLevel: 3
  partOfSpeech: adjective
  child: Quelques-uns, pas tous.
  senses:
    - text: quelques-uns, certains
      quotation:
        text: νοσώδη γὰρ ἔνια τῶν ἡδέων.
        author: Aristote
        passage: Éthique à Nicomaque, 1152b
        translation: Car certaines choses agréables sont malsaines.
  etymology: "Origine discutée : peut-être de ἔνι οἵ, « il y en a qui »."
  related: [ἐνίοτε]
- headword: ἀναγκαῖος
  rank: 221
  partOfSpeech: adjective
  morphology: { parts: "ἀναγκαῖος, ἀναγκαία, ἀναγκαῖον", comparative: ἀναγκαιότερος, superlative: ἀναγκαιότατος }
  child: "Nécessaire : on ne peut pas s'en passer."
  senses:
    - text: nécessaire, inévitable
      quotation:
        text: ἀναγκαῖα ἄρα μόρια πρόθεσις καὶ πίστις.
        author: Aristote
        passage: Rhétorique, 3.13.4
        translation: Les parties nécessaires sont donc l'exposé et la preuve.
    - text: les proches parents
      labels: ["οἱ ἀναγκαῖοι"]
  etymology: Dérivé de ἀνάγκη, « nécessité ».
  etymons: [ἀνάγκη]
- headword: οἶκος
  rank: 222
  partOfSpeech: noun
  gender: masculine
  morphology: οἶκος, οἴκου
  child: La maison, où vit la famille.
  senses:
    - text: maison, demeure
      quotation:
        text: θανὼν γὰρ οἶκον ὀρφανὸν λείψω πατρός.
        author: Euripide
        passage: Oreste, 664
        translation: Car en mourant je laisserai sans enfant la maison de mon père.
    - famille, patrimoine
  etymology: D'un ancien ϝοῖκος, comme le latin vicus, « village ».
  descendants: [écologie, économie, métèque]
  related: [οἰκία, οἰκέω]
- headword: δεινός
  rank: 223
  partOfSpeech: adjective
  morphology: { parts: "δεινός, δεινή, δεινόν", comparative: δεινότερος, superlative: δεινότατος }
  child: Terrible, qui fait très peur.
  senses:
    - text: terrible, redoutable
      quotation:
        text: δεινὸν δ’ ἐστὶ θανεῖν μετὰ κύμασιν.
        author: Hésiode
        passage: Les Travaux et les Jours, 687
        translation: Il est terrible de mourir au milieu des flots.
    - étonnant, extraordinaire
    - text: habile à
      labels: ["+ infinitif"]
  etymology: De la racine de δείδω, « craindre ».
  etymons: [δείδω]
  descendants: [dinosaure]
- headword: ἔπειτα
  rank: 224
  partOfSpeech: adverb
  morphology: { variants: [ἔπειτ’, ἔπειθ’] }
  child: Ensuite, un peu plus tard.
  senses:
    - ensuite, puis
    - alors, dans ces conditions
  etymology: De ἐπί et εἶτα.
  etymons: [ἐπί, εἶτα]
- headword: ἕνεκα
  rank: 225
  partOfSpeech: preposition
  morphology: { variants: [ἕνεκεν, εἵνεκα, ἕνεκ’] }
  child: À cause de, ou pour obtenir quelque chose.
  senses:
    - text: à cause de, en vue de
      labels: ["+ génitif", "souvent après le nom"]
    - text: pour ce qui est de
      labels: ["+ génitif"]
  etymology: Origine incertaine ; le mot est déjà attesté en mycénien.
  related: [διά, χάριν]
- headword: μέγεθος
  rank: 226
  partOfSpeech: noun
  gender: neuter
  morphology: μέγεθος, μεγέθους
  child: La grandeur, la taille.
  senses:
    - text: grandeur, taille
      quotation:
        text: δεύτερον ἄρα ἐστὶν τῶν κακῶν μεγέθει τὸ ἀδικεῖν
        author: Platon
        passage: Gorgias, 479d
        translation: Commettre l'injustice est donc le second des maux par la grandeur.
    - importance, puissance
  etymology: Dérivé de μέγας, « grand ».
  etymons: [μέγας]
- headword: πίνω
  rank: 227
  partOfSpeech: verb
  morphology: { parts: "πί_νω, πίομαι, ἔπιον, πέπωκα, πέπομαι, ἐπόθην", forms: { imperative aorist active second singular: πῖθι/πίε } }
  child: Boire, quand on a soif.
  senses:
    - text: boire
      quotation:
        text: οἱ δὲ θεοῖσι σπείσαντες μακάρεσσι πίον μελιηδέα οἶνον.
        author: Homère
        passage: Odyssée, 18.425
        translation: Après une libation aux dieux bienheureux, ils burent le vin doux comme le miel.
  etymology: De la racine *peh₃-, « boire », comme le latin poto et bibo.
  descendants: [symposium]
  related: [ἐσθίω]
- headword: αἴτιος
  rank: 228
  partOfSpeech: adjective
  morphology: αἴτιος, αἰτία, αἴτιον
  child: "Responsable : c'est à cause de lui que c'est arrivé."
  senses:
    - text: responsable, cause de
      labels: ["+ génitif"]
      quotation:
        text: μεγίστων ἀγαθῶν ἡμῖν αἴτιός ἐστιν.
        author: Platon
        passage: Le Banquet, 178c
        translation: Il est pour nous la cause des plus grands biens.
    - coupable
  etymology: Sans doute d'un ancien nom de la « part », apparenté à αἶσα, « lot ».
  related: [αἰτία]
- headword: τέχνη
  rank: 229
  partOfSpeech: noun
  gender: feminine
  morphology: τέχνη, τέχνης
  child: Le savoir-faire de celui qui connaît bien son métier.
  senses:
    - text: art, métier
      quotation:
        text: τέχνη δ’ ἀνάγκης ἀσθενεστέρα μακρῷ.
        author: Eschyle
        passage: Prométhée enchaîné, 514
        translation: L'art est de loin plus faible que la nécessité.
    - habileté, ruse
  etymology: De la même racine que τέκτων, « charpentier ».
  descendants: [technique, technologie, polytechnique]
  related: [ἐπιστήμη]
- headword: πάνυ
  rank: 230
  partOfSpeech: adverb
  child: Tout à fait, vraiment beaucoup.
  senses:
    - tout à fait, très
    - text: oui, certainement
      labels: ["πάνυ γε, πάνυ μὲν οὖν"]
  etymology: Formé sur πᾶν, neutre de πᾶς.
  etymons: [πᾶς]
- headword: αἱρέω
  rank: 231
  partOfSpeech: verb
  morphology: { parts: "αἱρέω, αἱρήσω, εἷλον (ἑλ), ᾕρηκα, ᾕρημαι, ᾑρέθην", hasMiddle: true }
  child: Prendre, attraper.
  senses:
    - prendre, s'emparer de
    - text: choisir, préférer
      labels: ["au moyen"]
    - text: être choisi, être élu
      labels: ["au passif"]
      quotation:
        text: κύων δὲ Ἕλλην ᾑρέθη στρατηγὸς κυσίν.
        author: Ésope
        passage: Fables, 267
        translation: Un chien grec fut élu général des chiens.
  etymology: Origine incertaine. L'aoriste εἷλον vient d'une autre racine.
  descendants: [hérésie, diérèse]
  related: [ἁλίσκομαι, λαμβάνω]
- headword: οὐσία
  rank: 232
  minLevel: 3
  partOfSpeech: noun
  gender: feminine
  morphology: οὐσία, οὐσίας
  child: Ce qu'une chose est vraiment, tout au fond.
  senses:
    - text: essence, substance
      quotation:
        text: οὐκ ἴσασι τὴν οὐσίαν ἑκάστου.
        author: Platon
        passage: Phèdre, 237c
        translation: Ils ne connaissent pas l'essence de chaque chose.
    - biens, fortune
  etymology: Formé sur le participe de εἰμί, « être ».
  etymons: [εἰμί]
- headword: ἄξιος
  rank: 233
  partOfSpeech: adjective
  morphology: ἄξιος, ἀξία, ἄξιον
  child: Qui mérite quelque chose.
  senses:
    - text: digne de, qui mérite
      labels: ["+ génitif"]
      quotation:
        text: καὶ ἔσῃ ποτὲ ἄξιος τῶν θεῶν συμπότης.
        author: Épictète
        passage: Manuel, 15.1
        translation: Et tu seras un jour un convive digne des dieux.
    - qui vaut
  etymology: "Sans doute de ἄγω au sens de « peser » : qui fait le poids."
  etymons: [ἄγω]
  descendants: [axiome, axiologie]
  related: [ἀξιόω]
- headword: οἰκεῖος
  rank: 234
  partOfSpeech: adjective
  morphology: οἰκεῖος, οἰκεία, οἰκεῖον
  child: Qui est de la maison, de la famille.
  senses:
    - de la maison, familier
    - text: propre, approprié
      quotation:
        text: καθ’ ἑκάστην γὰρ ἐνέργειαν οἰκεία ἡδονὴ ἔστιν.
        author: Aristote
        passage: Éthique à Nicomaque, 1175b
        translation: Car à chaque activité correspond un plaisir propre.
  etymology: Dérivé de οἶκος, « maison ».
  etymons: [οἶκος]
  related: [ἀλλότριος]
- headword: ἐπειδή
  rank: 235
  partOfSpeech: conjunction
  child: Après que, ou puisque.
  senses:
    - après que, lorsque
    - puisque
  etymology: Soudure de ἐπεί et de δή.
  etymons: [ἐπεί, δή]
- headword: τροφή
  rank: 236
  partOfSpeech: noun
  gender: feminine
  morphology: τροφή, τροφῆς
  child: La nourriture, ce que l'on mange.
  senses:
    - text: nourriture
      quotation:
        text: δοκεῖ γοῦν μοι ἡ τροφὴ ἀρχὴ εἶναι
        author: Xénophon
        passage: Mémorables, 2.1.1
        translation: Il me semble en tout cas que la nourriture est le point de départ.
    - éducation, soins
  etymology: Nom d'action de τρέφω, « nourrir ».
  etymons: [τρέφω]
  descendants: [atrophie, hypertrophie]
- headword: ὀνομάζω
  rank: 237
  partOfSpeech: verb
  morphology: ὀνομάζω, ὀνομάσω, ὠνόμασα, ὠνόμακα, ὠνόμασμαι, ὠνομάσθην
  child: Donner un nom, appeler par son nom.
  senses:
    - text: nommer, appeler
      quotation:
        text: ὁ δὲ οἰκέτης Ἀγέλαος ὠνομάζετο.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 3.12.5
        translation: Le serviteur se nommait Agélaos.
  etymology: Dérivé de ὄνομα, « nom ».
  etymons: [ὄνομα]
  descendants: [onomastique, antonomase]
- headword: ἕως
  rank: 238
  partOfSpeech: conjunction
  child: Jusqu'au moment où.
  senses:
    - jusqu'à ce que
    - tant que
  etymology: Formé sur le thème du relatif, comme le sanskrit yāvat. À distinguer du nom ἕως, « aurore ».
  related: [μέχρι]
- headword: φύω
  rank: 239
  partOfSpeech: verb
  morphology: { parts: "φύω, φύ_σω, ἔφυ_σα/ἔφυ_ν, πέφυ_κα", forms: { indicative present mediopassive first singular: φύομαι, indicative present mediopassive second singular: φύῃ, indicative present mediopassive third singular: φύεται, indicative present mediopassive first plural: φυόμεθα, indicative present mediopassive second plural: φύεσθε, indicative present mediopassive third plural: φύονται } }
  child: Faire pousser, comme la terre fait pousser les plantes.
  senses:
    - text: faire pousser, produire
      quotation:
        text: ἔπειθ’ ὕλη ἕτερα ἀντὶ τούτων φύει.
        author: Marc Aurèle
        passage: Pensées, 10.34.1
        translation: Puis la forêt en fait pousser d'autres à leur place.
    - text: naître, pousser
      labels: ["au moyen", "aoriste ἔφυν"]
    - text: être par nature
      labels: ["parfait πέφυκα"]
  etymology: De la racine *bʰuH-, « croître, devenir », comme le latin fui.
  descendants: [physique, néophyte]
  related: [φύσις, φυτόν]
- headword: ἀπόλλυμι
  rank: 240
  partOfSpeech: verb
  morphology: { parts: "ἀπο + ὄλλυ_μι, ὀλῶ/ὀλοῦμαι, ὤλεσα/ὠλόμην, ὀλώλεκα/ὄλωλα", forms: { indicative present mediopassive first singular: ἀπόλλυμαι, indicative present mediopassive second singular: ἀπόλλυσαι, indicative present mediopassive third singular: ἀπόλλυται, indicative present mediopassive first plural: ἀπολλύμεθα, indicative present mediopassive second plural: ἀπόλλυσθε, indicative present mediopassive third plural: ἀπόλλυνται } }
  child: Détruire ou perdre quelque chose.
  senses:
    - faire périr, détruire
    - perdre
    - text: périr, être perdu
      labels: ["au moyen", "parfait ἀπόλωλα"]
      quotation:
        text: ἀπωλόμην δύστηνος, οὐδέν εἰμ’ ἔτι.
        author: Sophocle
        passage: Électre, 677
        translation: C'en est fait de moi, malheureuse, je ne suis plus rien.
  etymology: De ἀπό, qui marque l'achèvement, et ὄλλυμι, « détruire ».
  etymons: [ἀπό, ὄλλυμι]
- headword: σχῆμα
  rank: 241
  partOfSpeech: noun
  gender: neuter
  morphology: σχῆμα, σχήματος
  child: La forme d'une chose, son dessin.
  senses:
    - forme, figure
    - text: attitude, maintien
      quotation:
        text: ὁποῖον ἕκαστος ἔτυχε σχῆμα ἔχων, ἀπελιθώθη.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 2.4.3
        translation: Chacun fut changé en pierre dans l'attitude où il se trouvait.
  etymology: "Formé sur σχεῖν, infinitif aoriste de ἔχω : la manière de se tenir."
  etymons: [ἔχω]
  descendants: [schéma, schème]
- headword: ἀξιόω
  rank: 242
  minLevel: 3
  partOfSpeech: verb
  morphology: ἀξιόω, ἀξιώσω, ἠξίωσα, ἠξίωκα, ἠξίωμαι, ἠξιώθην
  child: Trouver que quelqu'un mérite quelque chose.
  senses:
    - text: juger digne de
      labels: ["+ génitif"]
    - text: juger bon, demander
      labels: ["+ infinitif"]
      quotation:
        text: θύειν ἔτ’ οὐδεὶς ἀξιοῖ.
        author: Aristophane
        passage: Ploutos, 1177
        translation: Plus personne ne juge bon de sacrifier.
  etymology: Dérivé de ἄξιος, « digne ».
  etymons: [ἄξιος]
  descendants: [axiome]
- headword: ἥκω
  rank: 243
  partOfSpeech: verb
  morphology: ἥκω, ἥξω
  child: Être arrivé, être enfin là.
  senses:
    - text: être arrivé, être là
      labels: ["présent à sens de parfait"]
      quotation:
        text: ἅμα δὲ τῇ ἡμέρᾳ εἰκὸς τοὺς πολεμίους ἥξειν.
        author: Xénophon
        passage: Anabase, 3.1.13
        translation: Il est probable que les ennemis seront là au point du jour.
  etymology: Sans doute apparenté à ἵκω, « arriver ».
  related: [ἀφικνέομαι, οἴχομαι]
- headword: ῥᾴδιος
  rank: 244
  partOfSpeech: adjective
  morphology: { parts: "ῥᾴδιος, ῥᾳδία, ῥᾴδιον", comparative: ῥᾴων, superlative: ῥᾷστος, variants: [ῥᾳδίως] }
  child: Facile, qui se fait sans effort.
  senses:
    - facile, aisé
    - text: facilement
      labels: ["adverbe ῥᾳδίως"]
      quotation:
        text: ἦ που ἄρα ῥᾳδίως ἀποκρινῇ, ὦ Γοργία.
        author: Platon
        passage: Gorgias, 448a
        translation: Tu répondras donc sans doute facilement, Gorgias.
  etymology: Formé sur l'ancien adverbe ῥᾶ, ῥεῖα chez Homère, « sans peine ».
  related: [χαλεπός]
- headword: φυλάσσω
  rank: 245
  partOfSpeech: verb
  morphology: { parts: "φυλάσσω/φυλάττω, φυλάξω, ἐφύλαξα, πεφύλαχα, πεφύλαγμαι, ἐφυλάχθην", hasMiddle: true }
  child: Garder, surveiller pour protéger.
  senses:
    - text: garder, surveiller
      quotation:
        text: κἀκεῖσε τὸν υἱὸν εἰσαγαγὼν ἐφύλαττεν.
        author: Ésope
        passage: Fables, 349
        translation: Il y fit entrer son fils et l'y gardait.
    - text: se garder de, éviter
      labels: ["au moyen"]
  etymology: Dérivé de φύλαξ, « gardien ».
  etymons: [φύλαξ]
  descendants: [prophylaxie, phylactère]
- headword: ἑκάτερος
  rank: 246
  partOfSpeech: pronoun
  morphology: ἑκάτερος, ἑκατέρα, ἑκάτερον
  child: Chacun des deux.
  senses:
    - chacun des deux
    - text: chacun des deux groupes
      labels: ["au pluriel"]
  etymology: Formé d'après ἕκαστος avec le suffixe -τερος, qui oppose deux termes.
  related: [ἕκαστος, ἀμφότερος]
- headword: μήτηρ
  rank: 247
  partOfSpeech: noun
  gender: feminine
  morphology: μήτηρ, μητρός
  child: La mère, la maman.
  senses:
    - text: mère
      quotation:
        text: ὦ θύγατερ, ἅψαι μητρός, ἔκτεινον χέρα
        author: Euripide
        passage: Hécube, 439
        translation: Ma fille, touche ta mère, tends la main.
  etymology: Nom indo-européen, comme le latin mater et l'anglais mother.
  descendants: [métropole]
  related: [πατήρ, θυγάτηρ]
- headword: διό
  rank: 248
  minLevel: 3
  partOfSpeech: conjunction
  child: C'est pourquoi, pour cette raison.
  senses:
    - c'est pourquoi
  etymology: Soudure de δι' ὅ, « à cause de quoi ».
  etymons: [διά, ὅς]
  related: [διότι]
