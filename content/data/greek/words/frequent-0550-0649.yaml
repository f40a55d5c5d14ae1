- headword: ἀπαλλάσσω
  rank: 550
  partOfSpeech: verb
  morphology: { parts: "ἀπο + ἀλλάσσω/ἀλλάττω, ἀλλάξω/ἀλλάξομαι, ἤλλαξα, ἤλλαχα, ἤλλαγμαι, ἠλλάγην" }
  child: Débarrasser quelqu'un de ce qui le gêne.
  senses:
    - text: délivrer de, écarter
      labels: ["+ génitif"]
    - text: s'éloigner, être débarrassé
      labels: ["au passif"]
  etymology: De ἀπό et ἀλλάσσω, « changer », dérivé de ἄλλος.
  etymons: [ἀπό, ἀλλάσσω]
- headword: πάντως
  rank: 551
  partOfSpeech: adverb
  child: De toute façon, quoi qu'il arrive.
  senses:
    - de toute façon, absolument
    - text: bien sûr
      labels: ["dans une réponse"]
  etymology: Adverbe de πᾶς, « tout ».
  etymons: [πᾶς]
- headword: βλάπτω
  rank: 552
  partOfSpeech: verb
  morphology: βλάπτω, βλάψω, ἔβλαψα, βέβλαφα, βέβλαμμαι, ἐβλάβην
  child: Faire du mal à quelqu'un.
  senses:
    - text: nuire à, faire du tort à
      labels: ["+ accusatif"]
      quotation:
        text: τότε δὲ ἔσῃ βεβλαμμένος, ὅταν ὑπολάβῃς βλάπτεσθαι.
        author: Épictète
        passage: Manuel, 30.1
        translation: On t'aura fait du tort quand tu penseras qu'on t'en fait.
    - text: entraver
      labels: ["chez Homère"]
  etymology: De la famille de βλάβη, « dommage », d'origine incertaine.
  related: [ὠφελέω]
- headword: ἐπειδάν
  rank: 553
  minLevel: 3
  partOfSpeech: conjunction
  child: Dès que, chaque fois que.
  senses:
    - text: quand, dès que
      labels: ["+ subjonctif"]
  etymology: Soudure de ἐπειδή et de ἄν.
  etymons: [ἐπειδή, ἄν]
  related: [ὅταν]
- headword: προέρχομαι
  rank: 554
  partOfSpeech: verb
  morphology: προ + ἔρχομαι, ἐλεύσομαι, ἦλθον, ἐλήλυθα
  child: Avancer, aller de l'avant.
  senses:
    - text: s'avancer, progresser
      quotation:
        text: διὸ θαρσήσαντες οἱ βάρβαροι ἐκ τῆς πόλεως προῆλθον.
        author: Pseudo-Apollodore
        passage: Épitomé, 4.1
        translation: Aussi les Barbares, enhardis, s'avancèrent-ils hors de la ville.
  etymology: De πρό, « en avant », et ἔρχομαι, « aller ».
  etymons: [πρό, ἔρχομαι]
- headword: ἀποδείκνυμι
  rank: 555
  partOfSpeech: verb
  morphology: { parts: "ἀπο + δείκνυ_μι, δείξω, ἔδειξα, δέδειχα, δέδειγμαι, ἐδείχθην", hasMiddle: true }
  child: Prouver que quelque chose est vrai.
  senses:
    - text: démontrer, prouver
      quotation:
        text: καὶ ἔμοιγε δοκεῖ ἱκανῶς ἀποδέδεικται.
        author: Platon
        passage: Phédon, 77a
        translation: Et, à mon avis, c'est suffisamment démontré.
    - désigner, nommer
  etymology: De ἀπό et δείκνυμι, « montrer ».
  etymons: [ἀπό, δείκνυμι]
  descendants: [apodictique]
  related: [ἀπόδειξις]
- headword: ἐπιχειρέω
  rank: 556
  partOfSpeech: verb
  morphology: ἐπι + χειρέω, χειρήσω, ἐχείρησα, κεχείρηκα, κεχείρημαι, ἐχειρήθην
  child: Se mettre à faire quelque chose.
  senses:
    - text: entreprendre, essayer
      labels: ["+ infinitif"]
      quotation:
        text: ἄτοπά γε, ὦ Σώκρατες, ἐπιχειρεῖς λέγειν.
        author: Platon
        passage: Gorgias, 473a
        translation: Ce sont d'étranges choses, Socrate, que tu entreprends de dire.
    - text: attaquer
      labels: ["+ datif"]
  etymology: "De ἐπί et χείρ : « mettre la main à »."
  etymons: [ἐπί, χείρ]
- headword: ἰδού
  rank: 557
  partOfSpeech: adverb
  child: Regarde ! Voici !
  senses:
    - voici, voilà
  etymology: "Impératif moyen de εἶδον, aoriste de ὁράω : « vois ! »."
  etymons: [ὁράω]
- headword: κατηγορέω
  rank: 558
  partOfSpeech: verb
  morphology: κατα + ἠγορέω, ἠγορήσω, ἠγόρησα (ἠγορησ), ἠγόρηκα, ἠγόρημαι, ἠγορήθην (ἠγορηθ)
  child: Accuser quelqu'un, dire qu'il a mal agi.
  senses:
    - text: accuser
      labels: ["+ génitif"]
      quotation:
        text: κατηγορεῖς γὰρ πρὶν μαθεῖν τὸ πρᾶγμά μου.
        author: Aristophane
        passage: Ploutos, 376
        translation: Car tu m'accuses avant de connaître l'affaire.
    - text: affirmer d'un sujet
      labels: ["en logique"]
  etymology: De κατήγορος, « accusateur », formé de κατά, « contre », et du radical de ἀγορεύω, « parler ».
  etymons: [κατά, ἀγορεύω]
  descendants: [catégorie, catégorique]
- headword: αὐτίκα
  rank: 559
  partOfSpeech: adverb
  child: Tout de suite, à l'instant.
  senses:
    - aussitôt, à l'instant
    - par exemple
  etymology: Formé sur le radical de αὐτός ou de αὖ, avec la finale de ἡνίκα.
  related: [εὐθύς]
- headword: ἐφεξῆς
  rank: 560
  minLevel: 3
  partOfSpeech: adverb
  child: L'un après l'autre, à la file.
  senses:
    - à la suite, successivement
  etymology: De ἐπί et ἑξῆς.
  etymons: [ἐπί, ἑξῆς]
- headword: πατρίς
  rank: 561
  partOfSpeech: noun
  gender: feminine
  morphology: πατρίς, πατρίδος
  child: La patrie, le pays où l'on est né.
  senses:
    - text: patrie
      quotation:
        text: φεύγωμεν σὺν νηυσὶ φίλην ἐς πατρίδα γαῖαν
        author: Homère
        passage: Iliade, 2.140
        translation: Fuyons avec nos navires vers la terre de notre patrie.
  etymology: "Dérivé de πατήρ : la terre des pères."
  etymons: [πατήρ]
  descendants: [apatride]
- headword: ἔξεστι
  rank: 562
  partOfSpeech: verb
  morphology: { variants: [ἔξεστιν, ἐξῆν, ἐξέσται, ἐξεῖναι, ἐξόν] }
  child: C'est permis, on a le droit.
  senses:
    - text: il est permis, il est possible
      labels: ["impersonnel", "+ datif et infinitif"]
      quotation:
        text: ἕως ζῇς, ἕως ἔξεστιν, ἀγαθὸς γενοῦ.
        author: Marc Aurèle
        passage: Pensées, 4.17.1
        translation: Tant que tu vis, tant que c'est possible, deviens bon.
  etymology: De ἐκ et ἐστί, troisième personne de εἰμί.
  etymons: [ἐκ, εἰμί]
- headword: σκληρός
  rank: 563
  partOfSpeech: adjective
  morphology: { parts: "σκληρός, σκληρά, σκληρόν", comparative: σκληρότερος, superlative: σκληρότατος }
  child: Dur comme la pierre.
  senses:
    - dur, sec
    - text: rude, inflexible
      quotation:
        text: σκληρὰν ἐπαινεῖν οὐ φιλῶ ψυχὴν ἐγώ.
        author: Sophocle
        passage: Ajax, 1361
        translation: Je n'aime pas, moi, faire l'éloge d'une âme inflexible.
  etymology: De la famille de σκέλλω, « dessécher ».
  descendants: [sclérose, sclérotique]
  related: [μαλακός]
- headword: συνάγω
  rank: 564
  partOfSpeech: verb
  morphology: συν + ἄγω, ἄξω, ἤγαγον, ἦχα, ἦγμαι, ἤχθην
  child: Rassembler au même endroit.
  senses:
    - text: rassembler, réunir
      quotation:
        text: ἐπαινεῖ γὰρ τοὺς τὰς πανηγύρεις συνάγοντας
        author: Aristote
        passage: Rhétorique, 3.14.2
        translation: Car il fait l'éloge de ceux qui réunissent les grandes assemblées de fête.
    - conclure
  etymology: De σύν, « ensemble », et ἄγω, « mener ».
  etymons: [σύν, ἄγω]
  descendants: [synagogue]
- headword: ἑξῆς
  rank: 565
  minLevel: 3
  partOfSpeech: adverb
  child: À la suite, dans l'ordre.
  senses:
    - à la suite, dans l'ordre
  etymology: De la famille de ἔχομαι, « tenir à, faire suite ».
  etymons: [ἔχω]
  related: [ἐφεξῆς]
- headword: σχεδόν
  rank: 566
  partOfSpeech: adverb
  child: Presque, à peu près.
  senses:
    - presque, à peu près
    - text: de près
      labels: ["chez Homère"]
  etymology: "Formé sur σχεῖν, infinitif aoriste de ἔχω : « en se tenant contre »."
  etymons: [ἔχω]
- headword: μετέχω
  rank: 567
  partOfSpeech: verb
  morphology: { parts: "μετα + ἔχω, ἕξω, ἔσχον, ἔσχηκα", imperfect: εἶχον, forms: { imperative aorist active second singular: μετάσχες } }
  child: Participer, avoir sa part.
  senses:
    - text: participer à, avoir part à
      labels: ["+ génitif"]
      quotation:
        text: ἀλλ’ οἶμαι τὸ ὀρθότατόν ἐστιν ἀμφοτέρων μετασχεῖν.
        author: Platon
        passage: Gorgias, 485a
        translation: Mais le plus juste, je crois, est d'avoir part aux deux.
  etymology: De μετά, « avec », et ἔχω, « avoir ».
  etymons: [μετά, ἔχω]
- headword: διώκω
  rank: 568
  partOfSpeech: verb
  morphology: διώκω, διώξομαι/διώξω, ἐδίωξα, δεδίωχα, δεδίωγμαι, ἐδιώχθην
  child: Courir après quelqu'un pour l'attraper.
  senses:
    - text: poursuivre
      quotation:
        text: τὰ κακὰ κέρδη τοῖς διώκουσι κίνδυνος.
        author: Ésope
        passage: Fables, 288
        translation: Les gains malhonnêtes sont un danger pour ceux qui les poursuivent.
    - text: accuser
      labels: ["en justice"]
  etymology: Apparenté à δίεμαι, « se hâter ».
  related: [φεύγω]
- headword: παχύς
  rank: 569
  partOfSpeech: adjective
  morphology: { parts: "παχύς, παχεῖα, παχύ", comparative: παχύτερος, superlative: παχύτατος }
  child: Épais, comme la peau de l'éléphant.
  senses:
    - text: épais, gros
      quotation:
        text: ὣς εἰπὼν ἔρριψε βοὸς πόδα χειρὶ παχείῃ.
        author: Homère
        passage: Odyssée, 20.299
        translation: À ces mots, de sa grosse main, il lança un pied de bœuf.
  etymology: Adjectif indo-européen, comme le sanskrit bahú-, « abondant ».
  descendants: [pachyderme]
  related: [λεπτός]
- headword: λαμπρός
  rank: 570
  partOfSpeech: adjective
  morphology: { parts: "λαμπρός, λαμπρά, λαμπρόν", comparative: λαμπρότερος, superlative: λαμπρότατος }
  child: Brillant comme le soleil.
  senses:
    - brillant, éclatant
    - illustre
  etymology: Dérivé de λάμπω, « briller ».
  etymons: [λάμπω]
- headword: κενός
  rank: 571
  partOfSpeech: adjective
  morphology: κενός, κενή, κενόν
  child: "Vide : il n'y a rien dedans."
  senses:
    - text: vide
      quotation:
        text: ὁρῶ κενὴν οἴκησιν ἀνθρώπων δίχα.
        author: Sophocle
        passage: Philoctète, 31
        translation: Je vois une demeure vide, sans personne.
    - vain, inutile
  etymology: Apparenté à l'arménien sin, « vide ».
  descendants: [cénotaphe]
  related: [πλήρης]
- headword: φρήν
  rank: 572
  minLevel: 3
  partOfSpeech: noun
  gender: feminine
  morphology: φρήν, φρενός
  child: L'esprit, là où naissent les pensées et les sentiments.
  senses:
    - text: esprit, cœur
      labels: ["souvent au pluriel"]
      quotation:
        text: μέμνησο, μὴ φόβος σε νικάτω φρένας.
        author: Eschyle
        passage: Les Euménides, 88
        translation: "Souviens-toi : que la peur ne triomphe pas de ton cœur."
    - diaphragme
  etymology: Origine incertaine.
  descendants: [frénésie, schizophrénie, phrénologie]
  related: [φρονέω, σώφρων]
- headword: βοηθέω
  rank: 573
  partOfSpeech: verb
  morphology: βοηθέω, βοηθήσω, ἐβοήθησα, βεβοήθηκα, βεβοήθημαι
  child: Venir aider quelqu'un.
  senses:
    - text: secourir, aider
      labels: ["+ datif"]
      quotation:
        text: αἰσθόμενος δὲ ὁ Ἀγησίλαος βοηθεῖν ἐκέλευσε τοὺς ἱππέας.
        author: Xénophon
        passage: Agésilas, 1.30
        translation: Agésilas s'en aperçut et ordonna aux cavaliers de porter secours.
  etymology: "De βοή, « cri », et θέω, « courir » : accourir aux cris."
  etymons: [βοή, θέω]
- headword: πέρας
  rank: 574
  minLevel: 3
  partOfSpeech: noun
  gender: neuter
  morphology: πέρας, πέρατος
  child: Le bout, là où une chose se termine.
  senses:
    - text: limite, terme
      quotation:
        text: προορῶντες γὰρ τὸ πέρας οὐ κάμνουσι πρότερον.
        author: Aristote
        passage: Rhétorique, 3.9.2
        translation: Car, voyant le terme devant eux, ils ne se fatiguent pas avant.
    - text: enfin
      labels: ["adverbe"]
  etymology: De la racine *per-, « traverser ».
  related: [περαίνω, ἄπειρος]
- headword: χρηστός
  rank: 575
  partOfSpeech: adjective
  morphology: χρηστός, χρηστή, χρηστόν
  child: Bon et honnête.
  senses:
    - text: honnête, bon
      quotation:
        text: πόλεμος οὐδέν’ ἄνδρ’ ἑκὼν αἱρεῖ πονηρόν, ἀλλὰ τοὺς χρηστοὺς ἀεί.
        author: Sophocle
        passage: Philoctète, 436
        translation: La guerre ne prend volontiers aucun méchant, mais toujours les bons.
    - utile
  etymology: "Adjectif verbal de χράομαι : « dont on peut se servir »."
  etymons: [χράομαι]
  descendants: [chrestomathie]
  related: [πονηρός]
- headword: γράμμα
  rank: 576
  partOfSpeech: noun
  gender: neuter
  morphology: γράμμα, γράμματος
  child: Une lettre de l'alphabet.
  senses:
    - lettre (de l'alphabet)
    - text: écrit, texte
      labels: ["au pluriel"]
      quotation:
        text: ταῦτ’ ἐστὶ τὰ γράμματα.
        author: Démosthène
        passage: Troisième Philippique, 42
        translation: Tel est le texte.
  etymology: Dérivé de γράφω, « écrire ».
  etymons: [γράφω]
  descendants: [grammaire, programme, gramme, anagramme]
- headword: ξύλον
  rank: 577
  partOfSpeech: noun
  gender: neuter
  morphology: ξύλον, ξύλου
  child: Le bois, que l'on coupe pour construire ou se chauffer.
  senses:
    - text: bois, morceau de bois
      quotation:
        text: οἱ δὲ ὀψὲ προσιόντες ξύλα οὐκ εἶχον.
        author: Xénophon
        passage: Anabase, 4.5.5
        translation: Ceux qui arrivaient tard n'avaient pas de bois.
    - bâton, poutre
  etymology: Origine incertaine.
  descendants: [xylophone, xylophage]
  related: [ὕλη]
- headword: ὁρμάω
  rank: 578
  partOfSpeech: verb
  morphology: ὁρμάω, ὁρμήσω, ὥρμησα, ὥρμηκα, ὥρμημαι, ὡρμήθην
  child: S'élancer, partir d'un coup.
  senses:
    - text: s'élancer, se mettre en route
      quotation:
        text: ὁ δὲ λέων βληθεὶς ὥρμησε φεύγειν.
        author: Ésope
        passage: Fables, 403
        translation: Le lion, touché, s'élança pour fuir.
    - text: pousser, exciter
      labels: ["transitif"]
  etymology: Dérivé de ὁρμή, « élan ».
  etymons: [ὁρμή]
  descendants: [hormone]
- headword: νεῦρον
  rank: 579
  partOfSpeech: noun
  gender: neuter
  morphology: νεῦρον, νεύρου
  child: Le tendon, qui attache le muscle à l'os.
  senses:
    - text: tendon, nerf
      quotation:
        text: περὶ δ’ ἔγχεος αἰχμῇ νεῦρα διεσχίσθη
        author: Homère
        passage: Iliade, 16.315
        translation: Autour de la pointe de la lance, les tendons se déchirèrent.
    - corde
  etymology: Mot indo-européen, comme le latin nervus.
  descendants: [neurone, neurologue, névralgie]
- headword: ἀπέχω
  rank: 580
  partOfSpeech: verb
  morphology: { parts: "ἀπο + ἔχω, ἕξω, ἔσχον", imperfect: εἶχον, hasMiddle: true, forms: { imperative aorist active second singular: ἀπόσχες } }
  child: Être loin de quelque chose.
  senses:
    - text: être éloigné de
      labels: ["+ génitif"]
    - tenir à l'écart
    - text: s'abstenir de
      labels: ["au moyen"]
  etymology: De ἀπό, « loin de », et ἔχω, « tenir ».
  etymons: [ἀπό, ἔχω]
- headword: χωρέω
  rank: 581
  partOfSpeech: verb
  morphology: χωρέω, χωρήσομαι/χωρήσω, ἐχώρησα, κεχώρηκα
  child: Avancer, se mettre en marche.
  senses:
    - text: avancer, aller
      quotation:
        text: χώρει, ξέν’, ἔξω θᾶσσον.
        author: Sophocle
        passage: Œdipe à Colone, 824
        translation: Va-t'en dehors au plus vite, étranger.
    - céder la place
    - contenir
  etymology: Dérivé de χῶρος, « espace ».
  etymons: [χῶρος]
  descendants: [anachorète]
  related: [χώρα]
- headword: ἐνίοτε
  rank: 582
  partOfSpeech: adverb
  child: Parfois, de temps en temps.
  senses:
    - parfois, quelquefois
  etymology: Formé sur ἔνιοι, avec la finale de ὅτε.
  etymons: [ἔνιοι]
- headword: γλῶσσα
  rank: 583
  partOfSpeech: noun
  gender: feminine
  morphology: { parts: "γλῶσσα, γλώσσης", variants: [γλῶττα] }
  child: La langue, qui est dans la bouche.
  senses:
    - text: langue (organe)
      quotation:
        text: πολλοῖς γὰρ ἡ γλῶττα προτρέχει τῆς διανοίας.
        author: Isocrate
        passage: À Démonicos, 41
        translation: Car chez beaucoup la langue court plus vite que la pensée.
    - langage, parler
    - mot rare
  etymology: De la famille de γλωχίς, « pointe ».
  descendants: [polyglotte, glossaire, glotte]
  related: [φωνή]
- headword: μιν
  rank: 584
  minLevel: 5
  partOfSpeech: pronoun
  child: Lui ou elle, dans les vieux poèmes.
  senses:
    - text: le, la
      labels: ["accusatif", "chez Homère et en ionien"]
  etymology: Pronom enclitique d'origine incertaine ; les tragiques emploient νιν.
  related: [αὐτός]
- headword: θύω
  rank: 585
  partOfSpeech: verb
  morphology: { parts: "θύ_ω, θύ_σω, ἔθυ_σα, τέθυκα, τέθυμαι, ἐτύθην", hasMiddle: true }
  child: Offrir un sacrifice aux dieux.
  senses:
    - text: sacrifier, offrir aux dieux
      quotation:
        text: ἱερεῦ σὸν ἔργον, θῦε τοῖς καινοῖς θεοῖς.
        author: Aristophane
        passage: Les Oiseaux, 862
        translation: "Prêtre, c'est ton affaire : sacrifie aux nouveaux dieux."
    - text: consulter les dieux par un sacrifice
      labels: ["au moyen"]
  etymology: D'abord « faire fumer » ; apparenté au latin fumus.
  related: [θυσία]
- headword: ὄργανον
  rank: 586
  partOfSpeech: noun
  gender: neuter
  morphology: ὄργανον, ὀργάνου
  child: Un outil, un instrument.
  senses:
    - text: instrument, outil
      quotation:
        text: τοῦτο γὰρ ὄργανον, ὦ Σώκρατες, εὐνοίας ἄριστον ὁρῶ ὄν.
        author: Xénophon
        passage: Économique, 12.7
        translation: Car je vois, Socrate, que c'est là le meilleur instrument pour obtenir le dévouement.
    - organe
  etymology: De la racine de ἔργον, « travail ».
  descendants: [organe, orgue, organisme]
  related: [ἔργον]
- headword: μοῖρα
  rank: 587
  partOfSpeech: noun
  gender: feminine
  morphology: μοῖρα, μοίρας
  child: La part qui revient à chacun.
  senses:
    - part, portion
    - text: destin
      quotation:
        text: νῦν αὖ θάνατος καὶ μοῖρα κιχάνει.
        author: Homère
        passage: Iliade, 17.478
        translation: Mais à présent la mort et le destin l'atteignent.
    - text: degré
      labels: ["en astronomie"]
  etymology: De μείρομαι, « recevoir sa part ».
  etymons: [μείρομαι]
  related: [μέρος, τύχη]
- headword: θηρίον
  rank: 588
  partOfSpeech: noun
  gender: neuter
  morphology: θηρίον, θηρίου
  child: Une bête sauvage.
  senses:
    - text: bête sauvage, animal
      quotation:
        text: μάλα γὰρ μέγα θηρίον ἦεν.
        author: Homère
        passage: Odyssée, 10.171
        translation: Car c'était une très grosse bête.
  etymology: Diminutif de θήρ, « bête », apparenté au latin ferus.
  etymons: [θήρ]
  descendants: [thériaque]
  related: [ζῷον]
- headword: ὁποῖος
  rank: 589
  minLevel: 3
  partOfSpeech: pronoun
  morphology: ὁποῖος, ὁποία, ὁποῖον
  child: De quelle sorte, comme.
  senses:
    - text: quel, de quelle sorte
      labels: ["interrogation indirecte"]
    - text: tel que
      labels: ["relatif"]
  etymology: Du thème du relatif et de ποῖος.
  etymons: [ποῖος]
- headword: φράζω
  rank: 590
  partOfSpeech: verb
  morphology: { parts: "φράζω, φράσω, ἔφρασα, πέφρακα, πέφρασμαι, ἐφράσθην", hasMiddle: true, hasPassiveFuture: false }
  child: Expliquer, dire clairement.
  senses:
    - text: expliquer, indiquer
      quotation:
        text: σαφῶς μοι φράζε πᾶν ὅσον νοεῖς.
        author: Sophocle
        passage: Les Trachiniennes, 349
        translation: Explique-moi clairement tout ce que tu penses.
    - text: réfléchir, remarquer
      labels: ["au moyen"]
  etymology: Origine incertaine ; on le rapproche de φρήν.
  descendants: [phrase, périphrase, paraphrase]
- headword: κάμνω
  rank: 591
  partOfSpeech: verb
  morphology: κάμνω, καμοῦμαι, ἔκαμον, κέκμηκα
  child: Être fatigué après un gros effort.
  senses:
    - se fatiguer, peiner
    - text: être malade
      quotation:
        text: ἦ σὺ εἶ ὁ τὸν κάμνοντα ἀγαγών;
        author: Xénophon
        passage: Anabase, 5.8.6
        translation: Est-ce toi qui as transporté le malade ?
  etymology: De la racine *ḱemh₂-, « se donner de la peine ».
  related: [πονέω, νοσέω]
- headword: θεραπεύω
  rank: 592
  partOfSpeech: verb
  morphology: θεραπεύω, θεραπεύσω, ἐθεράπευσα, τεθεράπευκα, τεθεράπευμαι, ἐθεραπεύθην
  child: Soigner, prendre soin de quelqu'un.
  senses:
    - text: soigner, guérir
      quotation:
        text: μόνην γὰρ θεραπεῦσαι δύνασθαι.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 3.12.6
        translation: Car elle seule, disait-elle, pouvait le guérir.
    - servir, honorer
  etymology: De la famille de θεράπων, « serviteur ».
  descendants: [thérapeute, thérapeutique]
  related: [θεραπεία]
- headword: μῦθος
  rank: 593
  partOfSpeech: noun
  gender: masculine
  morphology: μῦθος, μύ_θου
  child: Une histoire que l'on raconte.
  senses:
    - text: récit, fable, légende
      quotation:
        text: ὁ μῦθος δηλοῖ, ὅτι δεῖ τοῖς εὐεργέταις χάριν ἀποδιδόναι.
        author: Ésope
        passage: Fables, 296
        translation: La fable montre qu'il faut témoigner de la reconnaissance à ses bienfaiteurs.
    - text: parole, discours
      labels: ["poétique"]
  etymology: Origine inconnue.
  descendants: [mythe, mythologie, mythomane]
  related: [λόγος, ἔπος]
- headword: ἔξωθεν
  rank: 594
  minLevel: 3
  partOfSpeech: adverb
  child: En venant de dehors.
  senses:
    - du dehors, à l'extérieur
  etymology: De ἔξω et du suffixe -θεν, qui marque l'origine.
  etymons: [ἔξω]
- headword: ὕπνος
  rank: 595
  partOfSpeech: noun
  gender: masculine
  morphology: ὕπνος, ὕπνου
  child: Le sommeil, quand on dort.
  senses:
    - text: sommeil
      quotation:
        text: μικρὸν δ’ ὕπνου λαχὼν εἶδεν ὄναρ.
        author: Xénophon
        passage: Anabase, 3.1.11
        translation: Ayant pris un peu de sommeil, il fit un rêve.
  etymology: Nom indo-européen, comme le latin somnus.
  descendants: [hypnose, hypnotiser]
  related: [νύξ]
- headword: εὔχομαι
  rank: 596
  partOfSpeech: verb
  morphology: εὔχομαι, εὔξομαι, ηὐξάμην, -, ηὖγμαι
  child: Prier les dieux, faire un vœu.
  senses:
    - text: prier, souhaiter
      quotation:
        text: τοιῶνδε παίδων γνησίων εὔχου τυχεῖν.
        author: Euripide
        passage: Hippolyte, 1455
        translation: Souhaite d'avoir des fils légitimes tels que moi.
    - text: se vanter de
      labels: ["chez Homère"]
  etymology: Apparenté au latin voveo, « faire un vœu ».
- headword: χειμών
  rank: 597
  partOfSpeech: noun
  gender: masculine
  morphology: χειμών, χειμῶνος
  child: L'hiver, la saison froide.
  senses:
    - hiver
    - text: tempête
      quotation:
        text: πλέοντες δὲ νυκτὸς σφοδρῷ περιπίπτουσι χειμῶνι.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 1.9.26
        translation: Naviguant de nuit, ils tombent dans une violente tempête.
  etymology: Nom indo-européen, comme le latin hiems.
  related: [θέρος]
- headword: σφοδρός
  rank: 598
  partOfSpeech: adjective
  morphology: { parts: "σφοδρός, σφοδρά, σφοδρόν", comparative: σφοδρότερος, superlative: σφοδρότατος }
  child: Violent, très fort.
  senses:
    - text: violent, véhément
      quotation:
        text: πλέοντες δὲ νυκτὸς σφοδρῷ περιπίπτουσι χειμῶνι.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 1.9.26
        translation: Naviguant de nuit, ils tombent dans une violente tempête.
  etymology: Apparenté à σφεδανός, « impétueux ».
  related: [σφόδρα]
- headword: αἰτέω
  rank: 599
  partOfSpeech: verb
  morphology: { parts: "αἰτέω, αἰτήσω, ᾔτησα, ᾔτηκα, ᾔτημαι, ᾐτήθην", hasMiddle: true }
  child: Demander une chose que l'on veut avoir.
  senses:
    - text: demander, réclamer
      labels: ["+ deux accusatifs"]
      quotation:
        text: αἰτοῦσιν οὐκ ἀργύριον οἱ χρηστοί.
        author: Aristophane
        passage: Ploutos, 155
        translation: Les gens honnêtes ne demandent pas d'argent.
  etymology: Sans doute « réclamer sa part » ; de la famille de αἴτιος.
  related: [ἐρωτάω]
- headword: αἰών
  rank: 600
  minLevel: 3
  partOfSpeech: noun
  gender: masculine
  morphology: αἰών, αἰῶνος
  child: Un temps très long, qui ne finit pas.
  senses:
    - text: éternité
      quotation:
        text: πᾶν τὸ ἐνεστὼς τοῦ χρόνου στιγμὴ τοῦ αἰῶνος.
        author: Marc Aurèle
        passage: Pensées, 6.36.1
        translation: Tout le temps présent est un point de l'éternité.
    - durée de la vie
    - âge, époque
  etymology: Apparenté à ἀεί, « toujours », et au latin aevum.
  descendants: [éon]
  related: [ἀεί, χρόνος]
- headword: πλευρά
  rank: 601
  partOfSpeech: noun
  gender: feminine
  morphology: πλευρά, πλευρᾶς
  child: Une côte, un des os de la poitrine.
  senses:
    - text: côte, flanc
      quotation:
        text: ἅμα δ’ ἔδειξε συντετριμμένους ἀνθρώπους καὶ σκέλη καὶ πλευράς.
        author: Xénophon
        passage: Anabase, 4.7.4
        translation: En même temps, il montra des hommes qui avaient les jambes et les côtes brisées.
    - text: côté
      labels: ["en géométrie"]
  etymology: Origine incertaine.
  descendants: [plèvre, pleurésie]
- headword: οὖς
  rank: 602
  partOfSpeech: noun
  gender: neuter
  morphology: οὖς, ὠτός
  child: L'oreille, qui sert à entendre.
  senses:
    - text: oreille
      quotation:
        text: ὁ δρῶν σ’ ἀνιᾷ τὰς φρένας, τὰ δ’ ὦτ’ ἐγώ.
        author: Sophocle
        passage: Antigone, 319
        translation: Le coupable te blesse le cœur ; moi, les oreilles.
    - anse
  etymology: Nom indo-européen, comme le latin auris.
  descendants: [otite, otarie, myosotis]
  related: [ἀκούω]
- headword: φάσκω
  rank: 603
  minLevel: 3
  partOfSpeech: verb
  morphology: φάσκω
  child: Dire, affirmer quelque chose.
  senses:
    - text: affirmer, prétendre
      quotation:
        text: ἔφασκε καταψύχειν τὸ ἔδεσμα, ἐπεὶ λίαν θερμόν ἐστι.
        author: Ésope
        passage: Fables, 64
        translation: Il affirmait refroidir le plat, parce qu'il était trop chaud.
  etymology: Présent en -σκω formé sur φημί.
  etymons: [φημί]
- headword: ἅγιος
  rank: 604
  partOfSpeech: adjective
  morphology: ἅγιος, ἁγία, ἅγιον
  child: Saint, que l'on respecte comme les dieux.
  senses:
    - text: saint, sacré
      quotation:
        text: οὕτως ὑμᾶς πάντες πρότερον μεγάλους ἁγίους τ’ ἐνόμιζον
        author: Aristophane
        passage: Les Oiseaux, 522
        translation: C'est ainsi que tous, autrefois, vous tenaient pour grands et saints.
  etymology: De la famille de ἅζομαι, « vénérer ».
  descendants: [hagiographie]
  related: [ἱερός]
- headword: στάδιον
  rank: 605
  partOfSpeech: noun
  gender: neuter
  morphology: { parts: "στάδιον, σταδίου", variants: [στάδιοι] }
  child: "Le stade : la longueur d'une piste de course."
  senses:
    - text: stade (mesure d'environ 180 m)
      quotation:
        text: ἐπεὶ δ’ ὅσον τριάκοντα στάδια προεληλύθεσαν, ἀπαντᾷ Σεύθης.
        author: Xénophon
        passage: Anabase, 7.3.7
        translation: Quand ils eurent avancé d'environ trente stades, Seuthès vint à leur rencontre.
    - piste, course du stade
  etymology: Origine discutée ; la forme argienne est σπάδιον.
  descendants: [stade]
- headword: ἁλίσκομαι
  rank: 606
  partOfSpeech: verb
  morphology: ἁλίσκομαι, ἁλώσομαι, ἑάλων (ἁλ), ἑάλωκα
  child: Se faire attraper.
  senses:
    - text: être pris, être capturé
      quotation:
        text: καλὸν τὸ θήραμ’, ἢν ἁλῷ, γενήσεται.
        author: Euripide
        passage: Oreste, 1316
        translation: Le gibier sera beau, s'il est pris.
    - être convaincu d'une faute, être condamné
  etymology: Origine incertaine. Il sert de passif à αἱρέω.
  related: [αἱρέω]
- headword: νοσέω
  rank: 607
  partOfSpeech: verb
  morphology: νοσέω, νοσήσω, ἐνόσησα, νενόσηκα
  child: Être malade.
  senses:
    - text: être malade
      quotation:
        text: βλέπω ὅτι νοσεῖ τὸ παιδίον.
        author: Marc Aurèle
        passage: Pensées, 8.49.1
        translation: Je vois que le petit enfant est malade.
  etymology: Dérivé de νόσος, « maladie ».
  etymons: [νόσος]
  related: [ὑγιαίνω]
- headword: ἁρμόζω
  rank: 608
  partOfSpeech: verb
  morphology: { parts: "ἁρμόζω/ἁρμόττω, ἁρμόσω, ἥρμοσα, ἥρμοκα, ἥρμοσμαι, ἡρμόσθην", hasMiddle: true }
  child: Assembler des pièces qui vont bien ensemble.
  senses:
    - ajuster, accorder
    - text: convenir
      labels: ["intransitif"]
      quotation:
        text: ὁ λόγος ἁρμόσει τοῖς μὴ τοῖς λόγοις τὰ ἔργα ἔχουσιν ἑπόμενα.
        author: Ésope
        passage: Fables, 275b
        translation: La fable conviendra à ceux dont les actes ne suivent pas les paroles.
  etymology: De la racine *h₂er-, « ajuster », comme ἁρμονία, d'où vient « harmonie ».
  related: [πρέπω]
- headword: ὠφελέω
  rank: 609
  partOfSpeech: verb
  morphology: ὠφελέω, ὠφελήσω, ὠφέλησα, ὠφέληκα, ὠφέλημαι, ὠφελήθην
  child: Aider, rendre service.
  senses:
    - text: être utile à, aider
      labels: ["+ accusatif"]
      quotation:
        text: δεῖ γὰρ τὸν ποιητὴν ὠφελεῖν.
        author: Aristophane
        passage: Les Oiseaux, 947
        translation: Car le poète doit être utile.
  etymology: De la famille de ὄφελος, « avantage ».
  related: [βλάπτω]
- headword: ἐμαυτοῦ
  rank: 610
  partOfSpeech: pronoun
  child: Moi-même, et pas un autre.
  senses:
    - text: de moi-même, moi-même
      labels: ["réfléchi"]
  etymology: Soudure de ἐμέ, « moi », et de αὐτός. Il n'a pas de nominatif.
  etymons: [ἐγώ, αὐτός]
  related: [σεαυτοῦ, ἑαυτοῦ]
- headword: ἡγεμών
  rank: 611
  partOfSpeech: noun
  gender: masculine
  morphology: ἡγεμών, ἡγεμόνος
  child: Le guide, celui qui marche en tête.
  senses:
    - guide
    - text: chef
      quotation:
        text: πολέμου γάρ εἰσιν ἡγεμόνες οἱ στρατηγοί
        author: Démosthène
        passage: Sur l’ambassade, 298
        translation: Car les stratèges sont les chefs de la guerre.
  etymology: Dérivé de ἡγέομαι, « conduire ».
  etymons: [ἡγέομαι]
  descendants: [hégémonie]
- headword: ἔλαιον
  rank: 612
  partOfSpeech: noun
  gender: neuter
  morphology: ἔλαιον, ἐλαίου
  child: L'huile, que l'on fait avec des olives.
  senses:
    - text: huile d'olive, huile
      quotation:
        text: ἅπαντα γὰρ ἀγαθὰ εἶχεν ἡ χώρα πλὴν ἐλαίου.
        author: Xénophon
        passage: Anabase, 6.6.1
        translation: Car le pays avait toutes les bonnes choses, sauf l'huile.
  etymology: De ἐλαία, « olivier », mot méditerranéen. Le latin en a tiré oleum.
  etymons: [ἐλαία]
  descendants: [huile, pétrole]
- headword: ἀλλότριος
  rank: 613
  partOfSpeech: adjective
  morphology: ἀλλότριος, ἀλλοτρία, ἀλλότριον
  child: Qui appartient à quelqu'un d'autre.
  senses:
    - text: d'autrui
      quotation:
        text: ὁ γὰρ κακῶς διανοηθεὶς περὶ τῶν οἰκείων οὐδέποτε καλῶς βουλεύσεται περὶ τῶν ἀλλοτρίων.
        author: Isocrate
        passage: À Démonicos, 35
        translation: Qui a mal raisonné sur ses propres affaires ne délibérera jamais bien sur celles d'autrui.
    - étranger
  etymology: Dérivé de ἄλλος, « autre ».
  etymons: [ἄλλος]
  related: [οἰκεῖος]
- headword: πολεμέω
  rank: 614
  partOfSpeech: verb
  morphology: πολεμέω, πολεμήσω, ἐπολέμησα, πεπολέμηκα, πεπολέμημαι, ἐπολεμήθην
  child: Faire la guerre.
  senses:
    - text: faire la guerre
      labels: ["+ datif"]
      quotation:
        text: ὥστε οὐδὲν ἤχθετο αὐτῶν πολεμούντων.
        author: Xénophon
        passage: Anabase, 1.1.8
        translation: Aussi n'était-il nullement fâché qu'ils se fissent la guerre.
  etymology: Dérivé de πόλεμος, « guerre ».
  etymons: [πόλεμος]
- headword: ἱερεύς
  rank: 615
  partOfSpeech: noun
  gender: masculine
  morphology: ἱερεύς, ἱερέως
  child: Le prêtre, qui s'occupe du temple d'un dieu.
  senses:
    - text: prêtre
      quotation:
        text: ἱερεῦ σὸν ἔργον, θῦε τοῖς καινοῖς θεοῖς.
        author: Aristophane
        passage: Les Oiseaux, 862
        translation: "Prêtre, c'est ton affaire : sacrifie aux nouveaux dieux."
  etymology: Dérivé de ἱερός, « sacré ».
  etymons: [ἱερός]
- headword: ἔπος
  rank: 616
  partOfSpeech: noun
  gender: neuter
  morphology: ἔπος, ἔπους
  child: Une parole, un mot que l'on dit.
  senses:
    - text: parole, mot
      quotation:
        text: στέργει γὰρ οὐδεὶς ἄγγελον κακῶν ἐπῶν.
        author: Sophocle
        passage: Antigone, 277
        translation: Car personne n'aime le messager de paroles de malheur.
    - text: vers, épopée
      labels: ["au pluriel"]
  etymology: D'un ancien ϝέπος, de la même racine que le latin vox.
  descendants: [épopée, épique]
  related: [μῦθος]
- headword: παρασκευάζω
  rank: 617
  partOfSpeech: verb
  morphology: { parts: "παρα + σκευάζω, σκευάσω, ἐσκεύασα, ἐσκεύακα, ἐσκεύασμαι, ἐσκευάσθην", hasMiddle: true }
  child: Préparer ce qu'il faut.
  senses:
    - préparer, procurer
    - text: se préparer
      labels: ["au moyen"]
      quotation:
        text: τί δῆθ’ ὁ Πλούτων δρᾶν παρασκευάζεται;
        author: Aristophane
        passage: Les Grenouilles, 784
        translation: Qu'est-ce donc que Pluton se prépare à faire ?
  etymology: De παρά et σκευάζω, dérivé de σκεῦος, « équipement ».
  etymons: [παρά, σκευάζω]
- headword: ἐμπίπτω
  rank: 618
  partOfSpeech: verb
  morphology: ἐν + πί_πτω, πεσοῦμαι, ἔπεσον, πέπτωκα
  child: Tomber dans quelque chose.
  senses:
    - text: tomber dans, tomber sur
      quotation:
        text: ὃ δ’ ὕπτιος ἔμπεσε πέτρῃ.
        author: Homère
        passage: Iliade, 4.108
        translation: Il tomba à la renverse sur le rocher.
    - attaquer
  etymology: De ἐν, « dans », et πίπτω, « tomber ».
  etymons: [ἐν, πίπτω]
- headword: ὡσαύτως
  rank: 619
  minLevel: 3
  partOfSpeech: adverb
  child: De la même façon.
  senses:
    - de la même manière, pareillement
  etymology: Adverbe correspondant à ὁ αὐτός, « le même ».
  etymons: [ὡς, αὐτός]
- headword: βία
  rank: 620
  partOfSpeech: noun
  gender: feminine
  morphology: βία, βίας
  child: La force de celui qui oblige les autres.
  senses:
    - force, violence
    - text: de force
      labels: ["βίᾳ"]
      quotation:
        text: στήσω δ’ ἐμαυτόν, κεῖνον ἐκβαλὼν βίᾳ.
        author: Sophocle
        passage: Œdipe à Colone, 1343
        translation: Et je m'établirai moi-même, après l'avoir chassé de force.
  etymology: Apparenté au sanskrit jyā, « puissance ».
  related: [βιάζομαι]
- headword: στοιχεῖον
  rank: 621
  minLevel: 3
  partOfSpeech: noun
  gender: neuter
  morphology: στοιχεῖον, στοιχείου
  child: "Un élément : une des pièces dont tout est fait."
  senses:
    - text: élément, principe
      quotation:
        text: βούλει σκοπῶμεν ἀρξάμενοι ἀπὸ τῆς τροφῆς ὥσπερ ἀπὸ τῶν στοιχείων
        author: Xénophon
        passage: Mémorables, 2.1.1
        translation: Veux-tu que nous examinions cela en commençant par la nourriture, comme par les premiers éléments ?
    - lettre, son élémentaire
  etymology: Dérivé de στοῖχος, « rangée ».
  descendants: [stœchiométrie]
- headword: ἀσθενής
  rank: 622
  partOfSpeech: adjective
  morphology: { parts: "ἀσθενής, ἀσθενές", comparative: ἀσθενέστερος, superlative: ἀσθενέστατος }
  child: Faible, sans force.
  senses:
    - text: faible, sans force
      quotation:
        text: τέχνη δ’ ἀνάγκης ἀσθενεστέρα μακρῷ.
        author: Eschyle
        passage: Prométhée enchaîné, 514
        translation: L'art est de loin plus faible que la nécessité.
    - malade
  etymology: De ἀ- privatif et σθένος, « force ».
  etymons: [σθένος]
  descendants: [asthénie, neurasthénie]
  related: [ἰσχυρός]
- headword: βάσις
  rank: 623
  partOfSpeech: noun
  gender: feminine
  morphology: βάσις, βάσεως
  child: La base, sur laquelle une chose est posée.
  senses:
    - base, socle
    - text: pas, marche
      quotation:
        text: ἀντέρειδε νῦν βάσιν σήν.
        author: Sophocle
        passage: Philoctète, 1403
        translation: Affermis maintenant ton pas.
  etymology: Nom d'action de βαίνω, « marcher ».
  etymons: [βαίνω]
  descendants: [base]
- headword: δοῦλος
  rank: 624
  partOfSpeech: noun
  gender: masculine
  morphology: δοῦλος, δούλου
  child: "Un esclave : un homme qui n'est pas libre."
  senses:
    - text: esclave
      quotation:
        text: οὐ γάρ τι δοῦλος, ἀλλ’ ἀδελφὸς ὤλετο.
        author: Sophocle
        passage: Antigone, 517
        translation: Ce n'est pas un esclave, c'est un frère qui a péri.
  etymology: Déjà attesté en mycénien (do-e-ro) ; origine inconnue.
  related: [δεσπότης, ἐλεύθερος]
- headword: πρόσω
  rank: 625
  minLevel: 3
  partOfSpeech: adverb
  morphology: { variants: [πόρρω, πόρσω] }
  child: En avant, plus loin.
  senses:
    - en avant
    - text: loin de
      labels: ["+ génitif"]
  etymology: Formé sur πρό ou sur πρός.
  related: [ὀπίσω]
- headword: δέρμα
  rank: 626
  partOfSpeech: noun
  gender: neuter
  morphology: δέρμα, δέρματος
  child: La peau, qui recouvre tout le corps.
  senses:
    - text: peau, cuir
      quotation:
        text: ὄνος, ἐνδυσάμενος λέοντος δέρμα, περιῄει ἐκφοβῶν τὰ ἄλογα ζῶα.
        author: Ésope
        passage: Fables, 336
        translation: Un âne, revêtu d'une peau de lion, allait partout en effrayant les bêtes.
  etymology: Dérivé de δέρω, « écorcher ».
  etymons: [δέρω]
  descendants: [épiderme, dermatologue, pachyderme]
- headword: ἱππεύς
  rank: 627
  partOfSpeech: noun
  gender: masculine
  morphology: ἱππεύς, ἱππέως
  child: Le cavalier, qui monte à cheval.
  senses:
    - text: cavalier
      quotation:
        text: πολὺ γὰρ μείζων ὁ ἱππεὺς τοῦ πεζοῦ.
        author: Xénophon
        passage: Le Commandant de la cavalerie, 5.13
        translation: Car le cavalier est bien plus grand que le fantassin.
    - text: citoyen de la classe des cavaliers
      labels: ["à Athènes"]
  etymology: Dérivé de ἵππος, « cheval ».
  etymons: [ἵππος]
  related: [πεζός]
- headword: ᾗ
  rank: 628
  minLevel: 4
  partOfSpeech: adverb
  child: Par où l'on passe.
  senses:
    - par où, là où
    - comme, en tant que
  etymology: Datif féminin du relatif ὅς, employé comme adverbe.
  etymons: [ὅς]
- headword: κέντρον
  rank: 629
  partOfSpeech: noun
  gender: neuter
  morphology: κέντρον, κέντρου
  child: Une pointe qui pique, comme le dard de la guêpe.
  senses:
    - text: aiguillon, dard
      quotation:
        text: φέρε μοι τὸ κέντρον.
        author: Aristophane
        passage: Les Nuées, 1297
        translation: Apporte-moi l'aiguillon.
    - centre (d'un cercle)
  etymology: "De κεντέω, « piquer » : le centre est le point où se plante le compas."
  etymons: [κεντέω]
  descendants: [centre, excentrique]
  related: [κύκλος]
- headword: κατασκευάζω
  rank: 630
  partOfSpeech: verb
  morphology: { parts: "κατα + σκευάζω, σκευάσω, ἐσκεύασα, ἐσκεύακα, ἐσκεύασμαι, ἐσκευάσθην", hasMiddle: true }
  child: Construire, fabriquer.
  senses:
    - construire, équiper
    - établir (une thèse)
  etymology: De κατά et σκευάζω, dérivé de σκεῦος, « équipement ».
  etymons: [κατά, σκευάζω]
  related: [παρασκευάζω]
- headword: σκέλος
  rank: 631
  partOfSpeech: noun
  gender: neuter
  morphology: σκέλος, σκέλους
  child: La jambe, qui sert à marcher.
  senses:
    - text: jambe, patte
      quotation:
        text: καὶ βαδιοῦνται ὀρθοὶ ἐπὶ δυοῖν σκελοῖν.
        author: Platon
        passage: Le Banquet, 190d
        translation: Et ils marcheront droits sur deux jambes.
  etymology: Apparenté à σκολιός, « courbe ».
  descendants: [isocèle]
  related: [πούς]
- headword: ἀναβαίνω
  rank: 632
  partOfSpeech: verb
  morphology: ἀνα + βαίνω, βήσομαι, ἔβην, βέβηκα
  child: Monter, aller vers le haut.
  senses:
    - text: monter
      quotation:
        text: νεανίσκος τις ἐφ’ ἵππον ἀνέβη μαινόμενον.
        author: Ésope
        passage: Fables, 302
        translation: Un jeune homme monta sur un cheval furieux.
    - aller vers l'intérieur des terres
  etymology: De ἀνά, « vers le haut », et βαίνω, « marcher ».
  etymons: [ἀνά, βαίνω]
  descendants: [anabase]
  related: [καταβαίνω]
- headword: θαυμαστός
  rank: 633
  partOfSpeech: adjective
  morphology: θαυμαστός, θαυμαστή, θαυμαστόν
  child: Étonnant, merveilleux.
  senses:
    - text: étonnant, admirable
      quotation:
        text: θαυμαστὰ λέγεις
        author: Xénophon
        passage: Mémorables, 4.8.6
        translation: Tu dis des choses étonnantes.
  etymology: Adjectif verbal de θαυμάζω, « admirer ».
  etymons: [θαυμάζω]
- headword: ὁμοῦ
  rank: 634
  partOfSpeech: adverb
  child: Ensemble, au même endroit.
  senses:
    - ensemble, en même temps
    - près, presque
  etymology: Génitif de ὁμός, « même », apparenté à l'anglais same.
  related: [ἅμα, ὅμοιος]
- headword: προσέχω
  rank: 635
  partOfSpeech: verb
  morphology: { parts: "προσ + ἔχω, ἕξω, ἔσχον, ἔσχηκα", imperfect: εἶχον, forms: { imperative aorist active second singular: πρόσσχες } }
  child: Faire attention, bien écouter.
  senses:
    - text: faire attention
      labels: ["souvent avec τὸν νοῦν"]
      quotation:
        text: ὦ σοφώτατοι θεαταὶ δεῦρο τὸν νοῦν προσέχετε.
        author: Aristophane
        passage: Les Nuées, 575
        translation: Très sages spectateurs, faites attention à ceci.
    - approcher, aborder
  etymology: "De πρός et ἔχω : « tenir vers »."
  etymons: [πρός, ἔχω]
- headword: τολμάω
  rank: 636
  partOfSpeech: verb
  morphology: τολμάω, τολμήσω, ἐτόλμησα, τετόλμηκα, τετόλμημαι, ἐτολμήθην
  child: Oser, avoir le courage de faire quelque chose.
  senses:
    - text: oser
      labels: ["+ infinitif"]
      quotation:
        text: τολμᾶν ἀνάγκη, κἂν τύχω κἂν μὴ τύχω.
        author: Euripide
        passage: Hécube, 751
        translation: Il faut oser, que je réussisse ou non.
    - supporter
  etymology: De τόλμα, « audace », d'une racine signifiant « porter », comme le latin tollo.
  etymons: [τόλμα]
  related: [θαρσέω]
- headword: ἐπιθυμία
  rank: 637
  partOfSpeech: noun
  gender: feminine
  morphology: ἐπιθυ_μία, ἐπιθυ_μίας
  child: L'envie très forte d'avoir quelque chose.
  senses:
    - text: désir, envie
      quotation:
        text: ἡ γὰρ ἐπιθυμία τοῦ ἡδέος ἐστὶν ὄρεξις.
        author: Aristote
        passage: Rhétorique, 1.11.5
        translation: Car le désir est un élan vers l'agréable.
  etymology: De la famille de ἐπιθυμέω, formé sur θυμός, « cœur ».
  etymons: [ἐπί, θυμός]
  related: [ἐπιθυμέω]
- headword: τέταρτος
  rank: 638
  partOfSpeech: adjective
  morphology: τέταρτος, τετάρτη, τέταρτον
  child: Quatrième, juste après le troisième.
  senses:
    - text: quatrième
      quotation:
        text: τετάρτῃ δ’ ἡμέρᾳ καταβαίνουσιν εἰς τὸ πεδίον.
        author: Xénophon
        passage: Anabase, 3.4.32
        translation: Le quatrième jour, ils descendent dans la plaine.
  etymology: Ordinal de τέσσαρες, « quatre ».
  etymons: [τέσσαρες]
- headword: ποιητής
  rank: 639
  partOfSpeech: noun
  gender: masculine
  morphology: ποιητής, ποιητοῦ
  child: Le poète, qui compose des vers.
  senses:
    - text: poète
      quotation:
        text: δεῖ γὰρ τὸν ποιητὴν ὠφελεῖν.
        author: Aristophane
        passage: Les Oiseaux, 947
        translation: Car le poète doit être utile.
    - auteur, créateur
  etymology: Nom d'agent de ποιέω, « faire ».
  etymons: [ποιέω]
  descendants: [poète]
- headword: ὁρίζω
  rank: 640
  partOfSpeech: verb
  morphology: { parts: "ὁρίζω, ὁριῶ, ὥρισα, ὥρικα, ὥρισμαι, ὡρίσθην", hasMiddle: true }
  child: Tracer une limite.
  senses:
    - limiter, borner
    - text: définir, déterminer
      quotation:
        text: ὁρίζεται γὰρ ἕκαστον τῷ τέλει.
        author: Aristote
        passage: Éthique à Nicomaque, 1115b
        translation: Car chaque chose se définit par sa fin.
  etymology: Dérivé de ὅρος, « limite ».
  etymons: [ὅρος]
  descendants: [horizon, aoriste, aphorisme]
- headword: σωτηρία
  rank: 641
  partOfSpeech: noun
  gender: feminine
  morphology: σωτηρία, σωτηρίας
  child: Le fait d'être sauvé d'un danger.
  senses:
    - text: salut, sauvegarde
      quotation:
        text: πάντες γὰρ κοινῆς σωτηρίας δεόμεθα.
        author: Xénophon
        passage: Anabase, 3.2.32
        translation: Car nous avons tous besoin d'un salut commun.
  etymology: Dérivé de σωτήρ, « sauveur ».
  etymons: [σωτήρ]
  descendants: [sotériologie]
  related: [σῴζω]
- headword: μέλι
  rank: 642
  partOfSpeech: noun
  gender: neuter
  morphology: { parts: "μέλι, μέλιτος", number: singular }
  child: Le miel, que fabriquent les abeilles.
  senses:
    - text: miel
      quotation:
        text: ἐν κοίλῃ δρυῒ μέλι κατειργάζοντο μέλισσαι.
        author: Ésope
        passage: Fables, 288
        translation: Dans un chêne creux, des abeilles fabriquaient du miel.
  etymology: Nom indo-européen, comme le latin mel.
  descendants: [hydromel, mélisse, mélilot]
  related: [γλυκύς]
- headword: ἄδικος
  rank: 643
  partOfSpeech: adjective
  morphology: { parts: "ἄδικος, ἄδικον", comparative: ἀδικώτερος, superlative: ἀδικώτατος, variants: [ἀδίκως] }
  child: Injuste, qui ne respecte pas les règles.
  senses:
    - text: injuste
      quotation:
        text: οὐδεὶς ἄδικός ἐστί μοι φίλος.
        author: Euripide
        passage: Hippolyte, 614
        translation: Aucun homme injuste n'est mon ami.
  etymology: De ἀ- privatif et δίκη, « justice ».
  etymons: [δίκη]
  related: [ἀδικέω, δίκαιος]
- headword: δεσπότης
  rank: 644
  partOfSpeech: noun
  gender: masculine
  morphology: { parts: "δεσπότης, δεσπότου", forms: { vocative singular: δέσποτα } }
  child: Le maître de la maison.
  senses:
    - text: maître (de maison, d'esclaves)
      quotation:
        text: ὁ δὲ δεσπότης τὸν ἰατρὸν καλέσας ᾔτει βοηθεῖν.
        author: Ésope
        passage: Fables, 18
        translation: Le maître appela le médecin et lui demanda de l'aide.
    - souverain absolu
  etymology: "Ancien composé indo-européen : « maître de la maison »."
  descendants: [despote, despotisme]
  related: [δοῦλος, δόμος]
- headword: πολιτεία
  rank: 645
  minLevel: 3
  partOfSpeech: noun
  gender: feminine
  morphology: πολι_τεία, πολι_τείας
  child: La façon dont une cité est gouvernée.
  senses:
    - text: constitution, régime politique
      quotation:
        text: πρώτη γὰρ καὶ νόμους ἔθετο καὶ πολιτείαν κατεστήσατο.
        author: Isocrate
        passage: Panégyrique, 39
        translation: Car, la première, elle se donna des lois et établit une constitution.
    - droit de cité
  etymology: De πολιτεύω, « vivre en citoyen », dérivé de πολίτης.
  etymons: [πολίτης]
  descendants: [police]
- headword: δικαστής
  rank: 646
  partOfSpeech: noun
  gender: masculine
  morphology: δικαστής, δικαστοῦ
  child: Le juge, qui décide au tribunal.
  senses:
    - text: juge, juré
      quotation:
        text: ἔτι τοίνυν κἀκεῖνο σκέψασθ’, ὦ ἄνδρες δικασταί.
        author: Démosthène
        passage: Sur l’ambassade, 148
        translation: Eh bien, examinez encore ceci, messieurs les juges.
  etymology: De δικάζω, « juger », dérivé de δίκη.
  etymons: [δίκη]
- headword: ἄκρος
  rank: 647
  partOfSpeech: adjective
  morphology: ἄκρος, ἄκρα, ἄκρον
  child: Qui est tout en haut ou tout au bout.
  senses:
    - le plus haut, extrême
    - text: le bout de, la surface de
      labels: ["avec un nom"]
      quotation:
        text: οὐ γὰρ ἄκρας καρδίας ἔψαυσέ μου.
        author: Euripide
        passage: Hécube, 242
        translation: Car ce n'est pas la surface de mon cœur que cela a touchée.
    - éminent
  etymology: De la racine *h₂eḱ-, « pointu », comme le latin acer.
  descendants: [acrobate, acropole, acronyme]
  related: [ἄκρον]
- headword: κόρη
  rank: 648
  partOfSpeech: noun
  gender: feminine
  morphology: { parts: "κόρη, κόρης", variants: [κούρη] }
  child: Une jeune fille.
  senses:
    - text: jeune fille
      quotation:
        text: ἔδοξ’ ἰδεῖν τρεῖς νυκτὶ προσφερεῖς κόρας.
        author: Euripide
        passage: Oreste, 408
        translation: J'ai cru voir trois jeunes filles pareilles à la nuit.
    - pupille (de l'œil)
  etymology: D'un ancien κόρϝᾱ, sans doute d'une racine signifiant « croître ».
  descendants: [coré]
  related: [παρθένος]
- headword: οἰκέω
  rank: 649
  partOfSpeech: verb
  morphology: οἰκέω, οἰκήσω, ᾤκησα, ᾤκηκα, ᾤκημαι, ᾠκήθην
  child: Habiter dans une maison ou dans un pays.
  senses:
    - text: habiter
      quotation:
        text: τὸ γὰρ τὴν φροντίδ’ ἔξω τῶν κακῶν οἰκεῖν γλυκύ.
        author: Sophocle
        passage: Œdipe roi, 1389
        translation: Car il est doux que la pensée habite loin des malheurs.
    - administrer
  etymology: Dérivé de οἶκος, « maison ».
  etymons: [οἶκος]
  descendants: [œcuménique, écoumène]
